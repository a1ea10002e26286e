export function ExportEverythingRow(): null {
  return null;
}
