/** Returns a function that finds an item by key, and throws for an unknown key. */
export function createLookup<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key
): (key: Key) => Item {
  const itemsByKey = new Map(items.map((item) => [getKey(item), item]));
  return (key) => {
    const item = itemsByKey.get(key);
    if (item === undefined) throw new Error(`No item has the key ${key}`);
    return item;
  };
}
