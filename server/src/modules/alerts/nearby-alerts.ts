import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { toBox } from '../../db/schema/geography.ts';
import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import { ACCOUNT_LIMITS } from '../accounts/limits.ts';
import {
  getBoundsAround,
  type Position,
  selectDistanceMi,
} from '../geography/distance.ts';
import { isLeaderOfSighting } from '../sightings/leader.ts';
import { isUnderHourlyLimit } from './hourly-limit.ts';
import { isInQuietHours, quietHoursColumns } from './quiet-hours.ts';
import { isEligibleRecipient } from './recipients.ts';
import { insertAlerts } from './store.ts';
import { createSummaryAlerts } from './summaries.ts';

/** The condition that a row of `users` has nearby alerts on for `position`. */
function isWithinAlertRadius(position: Position): SQL {
  const bounds = getBoundsAround(position, ACCOUNT_LIMITS.maxAlertRadiusMi);
  const home = { lat: users.homeLat, lng: users.homeLng };
  return sql`(${users.alertsOn}
    and point(${home.lng}, ${home.lat})
      <@ ${toBox(bounds)}
    and ${selectDistanceMi(home, position)} <= ${users.alertRadiusMi})`;
}

/** Alerts the users who live near the sighting. Requires the alert lock. */
export async function createNearbyAlerts(
  transaction: Database,
  sightingId: string,
  now: Date
): Promise<void> {
  const [sighting] = await transaction
    .select({
      position: { lat: sightings.lat, lng: sightings.lng },
      leader: sightingLocomotives,
    })
    .from(sightings)
    .innerJoin(sightingLocomotives, isLeaderOfSighting)
    .where(eq(sightings.id, sightingId));
  if (!sighting) return;
  const isNearby = isWithinAlertRadius(sighting.position);

  // Summaries go first, or continuous sightings would defer them indefinitely.
  await createSummaryAlerts(transaction, now, isNearby);

  const recipients = await transaction
    .select({
      userId: users.id,
      isUnderLimit: isUnderHourlyLimit(now),
      ...quietHoursColumns,
    })
    .from(users)
    .innerJoin(sightings, eq(sightings.id, sightingId))
    .where(and(isNearby, isEligibleRecipient()));

  await insertAlerts(
    transaction,
    recipients
      .filter((recipient) => !isInQuietHours(recipient, now))
      .map(({ userId, isUnderLimit }) => ({
        userId,
        kind: 'nearby',
        status: isUnderLimit ? 'pending' : 'folded',
        sightingId,
        locomotiveRailroadId: sighting.leader.railroadId,
        locomotiveNumber: sighting.leader.number,
        createdAt: now,
      }))
  );
}
