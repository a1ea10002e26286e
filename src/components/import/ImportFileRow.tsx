export function ImportFileRow(): null {
  return null;
}
