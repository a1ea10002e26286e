/** Returns the highest non-negative `getValue` of `items`, or 0 if there is none. */
export function findMaximum<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((maximum, item) => Math.max(maximum, getValue(item)), 0);
}
