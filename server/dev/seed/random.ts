import { createHash } from 'node:crypto';

import { sortBy } from 'es-toolkit';

/** Marks a row as demo data. */
export const DEMO_ID_PREFIX = 'de30da7a-0000-4000-8000-';

/** A seeded generator: one seed always yields one sequence. */
export interface Random {
  /** From `min`, inclusive, to `max`, exclusive. */
  readonly getNumber: (min: number, max: number) => number;
  /** From `min` to `max`, both inclusive. */
  readonly getInteger: (min: number, max: number) => number;
  readonly getBoolean: (probability: number) => boolean;
  readonly pickItem: <Item>(items: readonly Item[]) => Item;
  readonly pickItems: <Item>(
    items: readonly Item[],
    itemCount: number
  ) => Item[];
  /** A UUID that starts with {@link DEMO_ID_PREFIX}. */
  readonly createId: () => string;
}

export function createRandom(seed: string): Random {
  let callCount = 0;
  const getNextHash = (): Buffer =>
    createHash('sha256').update(`${seed}:${callCount++}`).digest();
  const getFraction = (): number => getNextHash().readUInt32BE() / 2 ** 32;

  return {
    getNumber: (min, max) => min + getFraction() * (max - min),
    getInteger: (min, max) => min + Math.floor(getFraction() * (max - min + 1)),
    getBoolean: (probability) => getFraction() < probability,
    pickItem(items) {
      const item = items[Math.floor(getFraction() * items.length)];
      if (item === undefined) throw new Error('items must not be empty');
      return item;
    },
    pickItems(items, itemCount) {
      const rankedItems = items.map((item) => ({ item, rank: getFraction() }));
      return sortBy(rankedItems, ['rank'])
        .slice(0, itemCount)
        .map(({ item }) => item);
    },
    createId: () => `${DEMO_ID_PREFIX}${getNextHash().toString('hex', 0, 6)}`,
  };
}
