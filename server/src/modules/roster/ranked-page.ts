import { and, not, type SQL, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import type { Page } from '../../http/pagination.ts';
import {
  matchesRailroadFilter,
  resolveRailroadFilter,
} from '../railroads/filter.ts';
import type { SearchQuery } from './schemas.ts';
import type { SearchColumns } from './search-conditions.ts';

type Match = {
  readonly id: number;
  readonly cursor: string;
};

interface RankedSearch<Entry> {
  readonly columns: SearchColumns;
  /** The best rank first. An entry takes the rank of the first that it meets. */
  readonly rankConditions: readonly SQL[];
  readonly selectEntries: (ids: number[]) => Promise<Entry[]>;
}

/**
 * Selects up to `limit + 1` matches. PostgreSQL runs the branches of a
 * `union all` in order and stops at the limit, and each branch reads its rank
 * in index order. One query sorted by rank would read every match.
 */
async function selectMatches(
  database: Database,
  query: SearchQuery,
  { columns, rankConditions }: RankedSearch<unknown>
): Promise<Match[]> {
  const { id, railroadId, key } = columns;
  const { cursor, limit } = query;
  const railroadIds = await resolveRailroadFilter(database, query.railroadId);

  const branches = rankConditions.map((rankCondition, rank) => {
    const condition = and(
      rankCondition,
      ...rankConditions
        .slice(0, rank)
        .map((higherRankCondition) => not(sql`(${higherRankCondition})`)),
      matchesRailroadFilter(railroadId, railroadIds),
      rank === cursor?.rank
        ? sql`(${railroadId}, ${key}) > (${cursor.railroadId}, ${cursor.key})`
        : undefined
    );
    return sql`(
      select ${id}, concat_ws('_', ${rank}::int, ${railroadId}, ${key}) as cursor
      from ${id.table} where ${condition}
      order by ${railroadId}, ${key} limit ${limit + 1}
    )`;
  });
  const remainingBranches = branches.slice(cursor?.rank);
  if (remainingBranches.length === 0) return [];

  const union = sql.join(remainingBranches, sql` union all `);
  const { rows } = await database.execute<Match>(
    sql`select * from (${union}) matches limit ${limit + 1}`
  );
  return rows;
}

export async function selectRankedPage<Entry extends { id: number }>(
  database: Database,
  query: SearchQuery,
  search: RankedSearch<Entry>
): Promise<Page<Entry>> {
  const matches = await selectMatches(database, query, search);
  const pageMatches = matches.slice(0, query.limit);
  const ids = pageMatches.map((match) => match.id);
  const entries = keyBy(await search.selectEntries(ids), (entry) => entry.id);
  const lastMatch = matches.length > query.limit ? pageMatches.at(-1) : null;
  return {
    items: ids.flatMap((id) => entries[id] ?? []),
    nextCursor: lastMatch?.cursor ?? null,
  };
}
