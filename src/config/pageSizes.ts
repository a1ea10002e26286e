export const PAGE_SIZE_NAMES = ['A4', 'Letter'] as const;
export type PageSizeName = (typeof PAGE_SIZE_NAMES)[number];

/** Portrait dimensions in points. */
export const PAGE_SIZES: Record<PageSizeName, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};
