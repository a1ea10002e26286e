/** Groups `items` by `getKey`. Keys and group members keep the order of `items`. */
export function groupByKey<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(items: Iterable<Item>): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) itemsById.set(item.id, item);
  return itemsById;
}

/** Compares by code unit. On Hermes, `localeCompare` constructs a collator for each call. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns `items` in ascending order of `getKey`, which is called once for each item. */
export function sortByKey<Item>(items: Iterable<Item>, getKey: (item: Item) => string): Item[] {
  return Array.from(items, (item) => ({ item, key: getKey(item) }))
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ item }) => item);
}

/** Returns the fields of `current` whose values are not identical in `initial`. */
export function pickChangedFields<Fields extends object>(initial: Fields, current: Fields): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in current) {
    if (current[key] !== initial[key]) changedFields[key] = current[key];
  }
  return changedFields;
}
