import { and, desc, eq, inArray, like, or, type SQL, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import { towns } from '../../db/schema/geography.ts';
import { STATE_NAMES } from './states.ts';
import { normalizeTownName, splitTownName } from './town-name.ts';

const MAX_RESULT_COUNT = 8;
/** "District of Columbia". */
const MAX_STATE_WORD_COUNT = 3;

/** Returns the postal codes that `words` are, or begin the name of. */
function findStates(words: readonly string[]): string[] {
  const text = words.join('');
  return Object.entries(STATE_NAMES)
    .filter(
      ([code, name]) =>
        code.toLowerCase() === text ||
        splitTownName(name).join('').startsWith(text)
    )
    .map(([code]) => code);
}

function startsWithWords(words: readonly string[]): SQL | undefined {
  // The last word may be unfinished: "st" begins "Stockton" as well.
  const unfinishedName = normalizeTownName(words.slice(0, -1)) + words.at(-1);
  return or(
    like(towns.searchName, `${normalizeTownName(words)}%`),
    like(towns.searchName, `${unfinishedName}%`)
  );
}

function equalsWords(words: readonly string[]): SQL {
  return eq(towns.searchName, normalizeTownName(words));
}

/** Applies `matchesName` to all of `words`, and to those that precede a state. */
function matchesTown(
  words: readonly string[],
  matchesName: (nameWords: readonly string[]) => SQL | undefined
): SQL | undefined {
  const stateWordCounts = range(
    1,
    Math.min(words.length, MAX_STATE_WORD_COUNT + 1)
  );
  const stateConditions = stateWordCounts.map((wordCount) =>
    and(
      matchesName(words.slice(0, -wordCount)),
      inArray(towns.state, findStates(words.slice(-wordCount)))
    )
  );
  return or(matchesName(words), ...stateConditions);
}

/**
 * Finds towns by the start of their name, with an optional state after it.
 * An exact name comes first unless another town is 10 times as large.
 */
export async function searchTowns(
  database: Database,
  searchText: string
): Promise<(typeof towns.$inferSelect)[]> {
  const words = splitTownName(searchText);
  if (words.length === 0) return [];

  const isExact = matchesTown(words, equalsWords);
  return database
    .select()
    .from(towns)
    .where(matchesTown(words, startsWithWords))
    .orderBy(
      desc(sql`${towns.population} * case when ${isExact} then 10 else 1 end`),
      towns.id
    )
    .limit(MAX_RESULT_COUNT);
}
