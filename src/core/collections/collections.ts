/** Groups `items` by key. Keys and items keep their input order. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById<Item extends { readonly id: string }>(
  items: readonly Item[]
): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function deduplicate<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

/** Keeps the first item for each key. */
export function deduplicateBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown
): Item[] {
  return [...groupBy(items, getKey).values()].map(([first]) => first);
}

/** Returns `[a, b], [b, c]` for `[a, b, c]`. */
export function getAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((item, index): [Item, Item][] => {
    const nextItem = items[index + 1];
    return nextItem === undefined ? [] : [[item, nextItem]];
  });
}

/** Returns a copy of `items` in ascending order of rank. The sort is stable. */
export function sortBy<Item>(
  items: readonly Item[],
  getRank: (item: Item) => number
): Item[] {
  return items
    .map((item) => ({ item, rank: getRank(item) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number
): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function isDefined<Value>(
  value: Value | undefined | null
): value is Value {
  return value !== undefined && value !== null;
}

/** Removes `item` if it is present, and appends it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
}

/**
 * Returns the element at an index that the caller knows to be valid.
 *
 * @throws RangeError if `index` is out of bounds.
 */
export function getElement<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(
      `Index ${index} is out of bounds for length ${items.length}`
    );
  }
  return item;
}

/**
 * Returns the value for a key that the caller knows to be present.
 *
 * @throws RangeError if `key` is absent.
 */
export function getMapValue<Key, Value>(
  map: ReadonlyMap<Key, Value>,
  key: Key
): Value {
  const value = map.get(key);
  if (value === undefined) throw new RangeError(`Unknown key "${String(key)}"`);
  return value;
}
