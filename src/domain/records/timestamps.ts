const USER_EDIT_INCREMENT_MS = 1000;
const AUTOMATIC_WRITE_INCREMENT_MS = 1;

export function formatTimestamp(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}

/** Timestamps must be compared as milliseconds: as strings, `…00Z` sorts after `…00.001Z`. */
export function parseTimestamp(timestamp: string): number {
  return Date.parse(timestamp);
}

/** Returns the `updatedAt` of a user edit, which wins over `previous` even if the device clock is slow. */
export function getUserEditTimestamp(previous: string, now: number): string {
  return formatTimestamp(Math.max(now, parseTimestamp(previous) + USER_EDIT_INCREMENT_MS));
}

/** Returns the `updatedAt` of an automatic write, which loses to another device's user edit of `previous`. */
export function getAutomaticWriteTimestamp(previous: string): string {
  return formatTimestamp(parseTimestamp(previous) + AUTOMATIC_WRITE_INCREMENT_MS);
}

/** Returns `imported`, or a later timestamp on a tie: sync uploads a record only if its `updatedAt` has changed. */
export function getImportTimestamp(previous: string, imported: string): string {
  return parseTimestamp(imported) > parseTimestamp(previous) ? imported : getAutomaticWriteTimestamp(previous);
}

/** Returns the `updatedAt` of a record that is exported without its private fields, which loses to the `original`. */
export function getExportTimestamp(original: string): string {
  return formatTimestamp(parseTimestamp(original) - 1);
}
