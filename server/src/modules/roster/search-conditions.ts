import { and, eq, like, ne, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { uniqBy } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import { MIN_INFIX_LENGTH } from '../../db/like.ts';
import {
  matchesRailroadFilter,
  resolveRailroadFilter,
} from '../railroads/filter.ts';
import { findRailroadMentions, loadRailroadIndex } from './railroad-names.ts';
import { toSearchKey } from './search-key.ts';

/** Each mention of a railroad can cost a query. */
const MAX_MENTION_COUNT = 3;
/** A wheel arrangement (`4-8-4`), or a train number and its date (`5-1`). */
const HYPHENATED_DIGITS_PATTERN = /\d\p{Pd}\d/u;

/** One way to read a query: `MP15` is a model, and also MP's unit 15. */
export interface Interpretation {
  readonly railroadId?: number;
  readonly remainingText: string;
}

export interface SearchColumns {
  readonly id: PgColumn;
  readonly railroadId: PgColumn;
  /** The road number or the symbol code. */
  readonly key: PgColumn;
  readonly searchText: PgColumn;
}

function getWords(text: string): string[] {
  return uniqBy(text.split(/\s+/).filter(toSearchKey), toSearchKey);
}

export async function interpretQuery(
  database: Database,
  text: string
): Promise<Interpretation[]> {
  const hasOnlyPunctuation = text !== '' && getWords(text).length === 0;
  if (hasOnlyPunctuation) return [];
  // A road number alone names no railroad.
  if (/^\d*$/.test(text)) return [{ remainingText: text }];

  const railroadIndex = await loadRailroadIndex(database);
  return [
    ...findRailroadMentions(text, railroadIndex).slice(0, MAX_MENTION_COUNT),
    { remainingText: text },
  ];
}

/** The condition that `getCondition` holds for any of `interpretations`. */
export function matchesAny(
  interpretations: readonly Interpretation[],
  getCondition: (interpretation: Interpretation) => SQL | undefined
): SQL {
  const conditions = interpretations.map(
    (interpretation) => getCondition(interpretation) ?? sql`true`
  );
  return or(...conditions) ?? sql`false`;
}

export function matchesRailroad(
  columns: SearchColumns,
  { railroadId }: Interpretation
): SQL | undefined {
  return railroadId ? eq(columns.railroadId, railroadId) : undefined;
}

/** A number must be the entry's key, and any other `word` a whole word. */
function matchesWord(columns: SearchColumns, word: string): SQL | undefined {
  const term = toSearchKey(word);
  const isWholeWord = like(columns.searchText, `% ${term} %`);
  if (!/^\d+$/.test(term)) return isWholeWord;

  return HYPHENATED_DIGITS_PATTERN.test(word)
    ? and(isWholeWord, ne(columns.key, term))
    : eq(columns.key, term);
}

/** The condition that the railroad is as named, and that each word matches. */
export function matchesExactly(
  columns: SearchColumns,
  interpretations: readonly Interpretation[]
): SQL {
  return matchesAny(interpretations, (interpretation) =>
    and(
      matchesRailroad(columns, interpretation),
      ...getWords(interpretation.remainingText).map((word) =>
        matchesWord(columns, word)
      )
    )
  );
}

/** A number or a short term matches the start of a word; others, any part. */
function getPartialPattern(term: string): string {
  const isInfix = term.length >= MIN_INFIX_LENGTH && /[A-Z]/.test(term);
  return isInfix ? `%${term}%` : `% ${term}%`;
}

/**
 * Like {@link matchesExactly}, but with subsidiaries and parts of words. Each
 * interpretation has its own condition: under one `or`, the planner scans every
 * railroad to reach the named one.
 */
export function getPartialConditions(
  database: Database,
  columns: SearchColumns,
  interpretations: readonly Interpretation[]
): Promise<SQL[]> {
  return Promise.all(
    interpretations.map(async ({ railroadId, remainingText }) => {
      const railroadIds = await resolveRailroadFilter(
        database,
        railroadId ? [railroadId] : []
      );
      return (
        and(
          matchesRailroadFilter(columns.railroadId, railroadIds),
          ...getWords(remainingText).map((word) =>
            like(columns.searchText, getPartialPattern(toSearchKey(word)))
          )
        ) ?? sql`true`
      );
    })
  );
}
