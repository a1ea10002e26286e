export function PersonFormSheet(): null {
  return null;
}
