import type { PackedPage } from './packSections';
import type { Section } from './splitIntoSections';

export interface SectionReferences {
  pageNumber: number;
  /** "From page n", if the section continues another one. */
  sourceLabel?: string;
  /** "Continues on page n", by the id of each position that has reports in another section. */
  continuationLabels: Map<string, string>;
}

function formatPage(targetPageNumber: number, currentPageNumber: number): string {
  return targetPageNumber === currentPageNumber ? 'this page' : `page ${targetPageNumber}`;
}

/** Links each section with its source, which must precede it in `pages`. */
export function buildPageReferences(
  pages: readonly PackedPage[],
  firstPageNumber: number,
): ReadonlyMap<Section, SectionReferences> {
  const referencesBySection = new Map<Section, SectionReferences>();
  for (const [pageIndex, { placements }] of pages.entries()) {
    const pageNumber = firstPageNumber + pageIndex;
    for (const { section } of placements) {
      const source = section.source ? referencesBySection.get(section.source) : undefined;
      source?.continuationLabels.set(section.root.id, `Continues on ${formatPage(pageNumber, source.pageNumber)}`);
      const sourceLabel = source && `From ${formatPage(source.pageNumber, pageNumber)}`;
      referencesBySection.set(section, { pageNumber, sourceLabel, continuationLabels: new Map() });
    }
  }
  return referencesBySection;
}
