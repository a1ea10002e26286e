import dayjs from 'dayjs';

export const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', json: 'application/json' } as const;
export type ExportFormat = keyof typeof MIME_TYPES;

/** At 4 bytes for each code point, the file name stays below the 255-byte limit of phone file systems. */
const MAX_TITLE_CODE_POINTS = 56;
const FALLBACK_TITLE = 'Org chart';

/**
 * Returns a name such as `Harbor Finch 2027-01-08.pdf`. Only letters, digits, `-` and `_` of `title` are kept, because
 * characters such as `/`, `[` and `|` are not valid in a file URI on Android.
 */
export function buildFileName(title: string, format: ExportFormat, now: number): string {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}_-]*/gu) ?? [FALLBACK_TITLE];
  const safeTitle = [...words.join(' ')].slice(0, MAX_TITLE_CODE_POINTS).join('').trimEnd();
  return `${safeTitle} ${dayjs(now).format('YYYY-MM-DD')}.${format}`;
}
