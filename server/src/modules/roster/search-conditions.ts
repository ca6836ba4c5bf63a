import { and, eq, like, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { uniq } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import {
  matchesRailroadFilter,
  resolveRailroadFilter,
} from '../railroads/filter.ts';
import { findRailroadMentions, loadRailroadIndex } from './railroad-names.ts';
import { toSearchKey } from './search-key.ts';

const MIN_INFIX_LENGTH = 3;
/** Each mention of a railroad can cost a query. */
const MAX_MENTION_COUNT = 3;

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

function getTerms(text: string): string[] {
  return uniq(text.split(/\s+/).map(toSearchKey).filter(Boolean));
}

export async function interpretQuery(
  database: Database,
  text: string
): Promise<Interpretation[]> {
  const hasOnlyPunctuation = text !== '' && getTerms(text).length === 0;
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

/**
 * The condition that the railroad is as named, each number is the entry's key,
 * and each other term is a whole word.
 */
export function matchesExactly(
  columns: SearchColumns,
  interpretations: readonly Interpretation[]
): SQL {
  return matchesAny(interpretations, (interpretation) =>
    and(
      matchesRailroad(columns, interpretation),
      ...getTerms(interpretation.remainingText).map((term) =>
        /^\d+$/.test(term)
          ? eq(columns.key, term)
          : like(columns.searchText, `% ${term} %`)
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
          ...getTerms(remainingText).map((term) =>
            like(columns.searchText, getPartialPattern(term))
          )
        ) ?? sql`true`
      );
    })
  );
}
