import { and, count, countDistinct, eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/results.ts';
import type { BadgeCode } from '../../db/schema/badges.ts';
import { proposals } from '../../db/schema/proposals.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { isPublishedBy } from '../sightings/visibility.ts';

/** Includes followers-only sightings, so only `userId` may see the result. */
export async function getBadgeProgress(
  database: Database,
  userId: string
): Promise<Record<BadgeCode, number>> {
  const { sightingCount, railroadCount } = getOnlyRow(
    await database
      .select({
        sightingCount: count(),
        railroadCount: countDistinct(sightings.railroadId),
      })
      .from(sightings)
      .where(isPublishedBy(userId))
  );
  const approvedEditCount = await database.$count(
    proposals,
    and(eq(proposals.proposerId, userId), eq(proposals.status, 'approved'))
  );
  return {
    first_sighting: sightingCount,
    century: sightingCount,
    ten_railroads: railroadCount,
    editor: approvedEditCount,
  };
}
