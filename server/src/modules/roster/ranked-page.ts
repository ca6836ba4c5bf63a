import { and, not, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/client.ts';
import type { Page } from '../../http/pagination.ts';
import {
  matchesRailroadFilter,
  resolveRailroadFilter,
} from '../railroads/filter.ts';
import type { SearchQuery } from './schemas.ts';

interface RankedSearch<Row> {
  /** The best rank first. A row takes the rank of the first that it meets. */
  readonly rankConditions: readonly SQL[];
  readonly railroadColumn: PgColumn;
  readonly keyColumn: PgColumn;
  readonly getKey: (row: Row) => string;
  /** Must sort by `railroadColumn`, then `keyColumn`. */
  readonly selectRows: (
    condition: SQL | undefined,
    limit: number
  ) => Promise<Row[]>;
}

/**
 * Fills a page rank by rank. Each query can stop after a page of rows in index
 * order, where one query sorted by rank would read every match.
 */
export async function selectRankedPage<Row extends { railroadId: number }>(
  database: Database,
  { cursor, limit, railroadId }: SearchQuery,
  search: RankedSearch<Row>
): Promise<Page<Row>> {
  const { rankConditions, railroadColumn, keyColumn } = search;
  const railroadIds = await resolveRailroadFilter(database, railroadId);
  const matches: { rank: number; row: Row }[] = [];

  for (const [rank, rankCondition] of rankConditions.entries()) {
    if (rank < (cursor?.rank ?? 0) || matches.length > limit) continue;
    const condition = and(
      rankCondition,
      ...rankConditions.slice(0, rank).map((better) => not(sql`(${better})`)),
      matchesRailroadFilter(railroadColumn, railroadIds),
      rank === cursor?.rank
        ? sql`(${railroadColumn}, ${keyColumn}) > (${cursor.railroadId}, ${cursor.key})`
        : undefined
    );
    const rows = await search.selectRows(condition, limit + 1 - matches.length);
    matches.push(...rows.map((row) => ({ rank, row })));
  }

  const last = matches.length > limit ? matches[limit - 1] : undefined;
  return {
    items: matches.slice(0, limit).map(({ row }) => row),
    nextCursor: last
      ? `${last.rank}_${last.row.railroadId}_${search.getKey(last.row)}`
      : null,
  };
}
