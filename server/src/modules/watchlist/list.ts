import { desc, eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { locomotives } from '../../db/schema/roster.ts';
import { watches } from '../../db/schema/watches.ts';
import { matchesUnit } from '../roster/unit.ts';
import { unitDetailsColumns } from '../roster/unit-details.ts';
import { selectUnitSightings } from '../sightings/unit-sightings.ts';
import { isSightingVisible } from '../sightings/visibility.ts';
import type { Watch } from './schemas.ts';

/** Lists the most recently seen unit first. */
export function listWatches(
  database: Database,
  userId: string
): Promise<Watch[]> {
  const lastSighting = selectUnitSightings(
    database,
    watches,
    isSightingVisible(userId),
    1
  );

  return database
    .select({
      railroadId: watches.railroadId,
      number: watches.number,
      ...unitDetailsColumns,
      lastSighting: {
        id: lastSighting.id,
        observedAt: lastSighting.observedAt,
        locality: lastSighting.locality,
      },
    })
    .from(watches)
    .leftJoin(locomotives, matchesUnit(locomotives, watches))
    .leftJoinLateral(lastSighting, sql`true`)
    .where(eq(watches.userId, userId))
    .orderBy(
      sql`${lastSighting.observedAt} desc nulls last`,
      desc(watches.createdAt)
    );
}
