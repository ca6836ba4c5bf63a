import {
  inArray,
  or,
  type Placeholder,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { railroads } from '../../db/schema/railroads.ts';

/**
 * Returns `railroadIds` with their subsidiaries, or null for no filter. It is a
 * query of its own, because only with literal ids can the planner tell a common
 * railroad from a rare one and choose the right index.
 */
export async function resolveRailroadFilter(
  database: Database,
  railroadIds: readonly number[] | undefined
): Promise<number[] | null> {
  if (!railroadIds?.length) return null;
  const rows = await database
    .select({ id: railroads.id })
    .from(railroads)
    .where(
      or(
        inArray(railroads.id, railroadIds),
        inArray(railroads.parentId, railroadIds)
      )
    );
  return rows.map((row) => row.id);
}

/** @param railroadIds - The result of {@link resolveRailroadFilter}. */
export function matchesRailroadFilter(
  column: SQLWrapper,
  railroadIds: readonly number[] | null | Placeholder
): SQL {
  const ids = sql`${sql.param(railroadIds)}::integer[]`;
  // The index on `column` keeps its order for `=`, but not for `= any`.
  return sql`case
    when ${ids} is null then true
    when cardinality(${ids}) = 1 then ${column} = (${ids})[1]
    else ${column} = any(${ids})
  end`;
}
