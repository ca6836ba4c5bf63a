import type { Database } from '../../src/db/client.ts';
import type { UserRow } from '../../src/db/schema/users.ts';
import type { Random } from './random.ts';

/** What each file of demo data receives. */
export interface SeedContext {
  readonly transaction: Database;
  readonly now: Date;
  readonly random: Random;
  readonly railfan: UserRow;
  readonly moderator: UserRow;
  /** The other demo users. */
  readonly members: readonly UserRow[];
  readonly getRailroadId: (reportingMark: string) => number;
  readonly getUser: (handle: string) => UserRow;
}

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
