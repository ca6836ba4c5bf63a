import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { equalsAny } from '../../db/equals-any.ts';
import { alerts } from '../../db/schema/alerts.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import { isUserActive } from '../follows/user-visibility.ts';
import { isSightingVisible } from '../sightings/visibility.ts';
import { isUnderHourlyLimit } from './hourly-limit.ts';
import { isInQuietHours, quietHoursColumns } from './quiet-hours.ts';
import { insertAlerts } from './store.ts';

/**
 * Replaces the folded alerts of each user who is under the hourly limit and
 * outside quiet hours with at most one summary. Requires the alert lock.
 *
 * @param userFilter - A condition on `users`. Without it, all are checked.
 */
export async function createSummaryAlerts(
  transaction: Database,
  now: Date,
  userFilter?: SQL
): Promise<void> {
  const isFolded = eq(alerts.status, 'folded');
  const candidates = await transaction
    .select({
      userId: users.id,
      ...quietHoursColumns,
      sightingCount: sql<number>`count(*) filter (
        where ${users.alertsOn} and ${users.homeLat} is not null
          and ${isUserActive(users.id)} and ${isSightingVisible(users.id)}
      )::int`,
    })
    .from(alerts)
    .innerJoin(users, eq(users.id, alerts.userId))
    .innerJoin(sightings, eq(sightings.id, alerts.sightingId))
    .where(and(isFolded, userFilter))
    .groupBy(users.id)
    .having(isUnderHourlyLimit(now));
  const recipients = candidates.filter((user) => !isInQuietHours(user, now));
  if (recipients.length === 0) return;

  const userIds = recipients.map(({ userId }) => userId);
  await transaction
    .update(alerts)
    .set({ status: 'summarized' })
    .where(and(isFolded, equalsAny(alerts.userId, userIds)));
  await insertAlerts(
    transaction,
    recipients
      .filter(({ sightingCount }) => sightingCount > 0)
      .map(({ userId, sightingCount }) => ({
        userId,
        kind: 'summary',
        sightingCount,
        createdAt: now,
      }))
  );
}
