import { inArray, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { railroads } from '../../db/schema/railroads.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { matchesRailroadFilter } from '../railroads/service.ts';

/**
 * The railroad filter for a query without a time window. It resolves
 * subsidiaries first: only with literal ids can the planner tell a common
 * railroad from a rare one and choose the right index.
 */
export async function matchesSightingRailroads(
  database: Database,
  railroadIds: readonly number[] | undefined
): Promise<SQL | undefined> {
  const filter = matchesRailroadFilter(railroads.id, railroadIds);
  if (!filter) return undefined;
  const rows = await database
    .select({ id: railroads.id })
    .from(railroads)
    .where(filter);
  return inArray(
    sightings.railroadId,
    rows.map((row) => row.id)
  );
}
