import { range } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import { type RailroadRow, railroads } from '../../db/schema/railroads.ts';
import { toSearchKey } from './search-key.ts';

export type RailroadNames = Pick<
  RailroadRow,
  'id' | 'reportingMark' | 'name' | 'aliases'
>;

/** Railroad ids by mark, name or alias: in upper case, and as a search key. */
export type RailroadIndex = ReadonlyMap<string, number>;

export interface RailroadMention {
  readonly railroadId: number;
  readonly remainingText: string;
}

export const railroadNameColumns = {
  id: railroads.id,
  reportingMark: railroads.reportingMark,
  name: railroads.name,
  aliases: railroads.aliases,
};

/** A reporting mark takes precedence over another railroad's name or alias. */
export function createRailroadIndex(
  rows: readonly RailroadNames[]
): RailroadIndex {
  const index = new Map<string, number>();
  for (const { id, name, aliases } of rows) {
    for (const alias of [name, ...aliases]) {
      index.set(toSearchKey(alias), id).set(alias.toUpperCase(), id);
    }
  }
  for (const { id, reportingMark } of rows) index.set(reportingMark, id);
  return index;
}

export async function loadRailroadIndex(
  database: Database
): Promise<RailroadIndex> {
  return createRailroadIndex(
    await database.select(railroadNameColumns).from(railroads)
  );
}

/** Ignores punctuation only without an exact match: `L&I` is not the mark LI. */
export function findRailroadId(
  text: string,
  railroadIndex: RailroadIndex
): number | undefined {
  return (
    railroadIndex.get(text.toUpperCase()) ??
    railroadIndex.get(toSearchKey(text))
  );
}

/** Finds each run of words in `text` that names a railroad, as in `up4014`. */
export function findRailroadMentions(
  text: string,
  railroadIndex: RailroadIndex
): RailroadMention[] {
  const words = text.replace(/^([a-z]+)[#-]?(?=\d)/i, '$1 ').split(/\s+/);
  const keys = words.map(toSearchKey);
  return range(words.length).flatMap((start) =>
    range(start + 1, words.length + 1).flatMap((end) => {
      if (!keys[start] || !keys[end - 1]) return [];
      const name = words.slice(start, end).join(' ');
      const railroadId = findRailroadId(name, railroadIndex);
      if (railroadId === undefined) return [];
      const remainingWords = [...words.slice(0, start), ...words.slice(end)];
      return { railroadId, remainingText: remainingWords.join(' ') };
    })
  );
}
