export function ImportFileButton(): null {
  return null;
}
