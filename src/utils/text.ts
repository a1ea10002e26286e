/** Formats an integer with thousands separators: `12,345`. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats `count` with its noun: `1 position`, `2 positions`. */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Shortens `text` to at most `maxLength` code units, ellipsis included, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${prefix.trimEnd()}…`;
}
