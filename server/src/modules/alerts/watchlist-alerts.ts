import { subHours } from 'date-fns';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { equalsAny } from '../../db/equals-any.ts';
import { alerts } from '../../db/schema/alerts.ts';
import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import { watches } from '../../db/schema/watches.ts';
import { matchesUnit } from '../roster/unit.ts';
import { isInQuietHours, quietHoursColumns } from './quiet-hours.ts';
import { isEligibleRecipient } from './recipients.ts';
import { insertAlerts } from './store.ts';

/**
 * An alert covers the unit that it names, even after an edit removes it, and
 * every other unit of its train. With a join, the planner could read the unit's
 * whole history for each watcher.
 */
function hasNoRecentAlert(now: Date): SQL {
  return sql`(
    select count(*) from ${alerts} recent_alert
    where recent_alert.user_id = ${watches.userId}
      and recent_alert.created_at > ${subHours(now, 1)}
      and recent_alert.kind = 'watchlist'
      and (
        (recent_alert.locomotive_railroad_id = ${watches.railroadId}
          and recent_alert.locomotive_number = ${watches.number})
        or (
          select bool_or(railroad_id = ${watches.railroadId} and number = ${watches.number})
          from ${sightingLocomotives} alerted_locomotive
          where alerted_locomotive.sighting_id = recent_alert.sighting_id
        )
      )
  ) = 0`;
}

/** Alerts the watchers of the sighting's units. Requires the alert lock. */
export async function createWatchlistAlerts(
  transaction: Database,
  sightingId: string,
  now: Date
): Promise<void> {
  const watchers = await transaction
    .selectDistinctOn([users.id], {
      userId: users.id,
      railroadId: watches.railroadId,
      number: watches.number,
      ...quietHoursColumns,
    })
    .from(sightings)
    .innerJoin(
      sightingLocomotives,
      eq(sightingLocomotives.sightingId, sightings.id)
    )
    .innerJoin(watches, matchesUnit(watches, sightingLocomotives))
    .innerJoin(users, eq(users.id, watches.userId))
    .where(
      and(
        eq(sightings.id, sightingId),
        isEligibleRecipient(),
        hasNoRecentAlert(now)
      )
    )
    .orderBy(users.id, sightingLocomotives.position);
  const recipients = watchers.filter((user) => !isInQuietHours(user, now));
  if (recipients.length === 0) return;

  // A folded alert is unsent, and would block the insert after an edit.
  const userIds = recipients.map(({ userId }) => userId);
  await transaction
    .delete(alerts)
    .where(
      and(
        eq(alerts.sightingId, sightingId),
        eq(alerts.status, 'folded'),
        equalsAny(alerts.userId, userIds)
      )
    );
  await insertAlerts(
    transaction,
    recipients.map(({ userId, railroadId, number }) => ({
      userId,
      kind: 'watchlist',
      sightingId,
      locomotiveRailroadId: railroadId,
      locomotiveNumber: number,
      createdAt: now,
    }))
  );
}
