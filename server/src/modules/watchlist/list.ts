import { and, desc, eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { locomotives } from '../../db/schema/roster.ts';
import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';
import { watches } from '../../db/schema/watches.ts';
import { isSightingVisible } from '../sightings/visibility.ts';
import type { Watch } from './schemas.ts';

/** Lists the most recently seen unit first. */
export function listWatches(
  database: Database,
  userId: string
): Promise<Watch[]> {
  const lastSighting = database
    .select({ observedAt: sightings.observedAt, locality: sightings.locality })
    .from(sightingLocomotives)
    .innerJoin(sightings, eq(sightings.id, sightingLocomotives.sightingId))
    .where(
      and(
        eq(sightingLocomotives.railroadId, watches.railroadId),
        eq(sightingLocomotives.number, watches.number),
        isSightingVisible(userId)
      )
    )
    .orderBy(desc(sightings.observedAt))
    .limit(1)
    .as('last_sighting');

  return database
    .select({
      railroadId: watches.railroadId,
      number: watches.number,
      model: locomotives.model,
      scheme: locomotives.scheme,
      isHeritage: sql<boolean>`coalesce(${locomotives.isHeritage}, false)`,
      lastSighting: {
        observedAt: lastSighting.observedAt,
        locality: lastSighting.locality,
      },
    })
    .from(watches)
    .leftJoin(
      locomotives,
      and(
        eq(locomotives.railroadId, watches.railroadId),
        eq(locomotives.number, watches.number)
      )
    )
    .leftJoinLateral(lastSighting, sql`true`)
    .where(eq(watches.userId, userId))
    .orderBy(
      sql`${lastSighting.observedAt} desc nulls last`,
      desc(watches.createdAt)
    );
}
