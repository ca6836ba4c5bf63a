import { eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { equalsAny } from '../../db/equals-any.ts';
import { alerts } from '../../db/schema/alerts.ts';
import { railroads } from '../../db/schema/railroads.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { selectDistanceFromHomeMi } from './distance-from-home.ts';
import { type AlertContent, createPushPayload } from './push-payload.ts';
import {
  isInQuietHours,
  type QuietHours,
  quietHoursColumns,
} from './quiet-hours.ts';
import { isAlertVisible } from './visibility.ts';

interface PendingAlert extends AlertContent, QuietHours {
  readonly userId: string;
  readonly isVisible: boolean;
}

/** Skips the alerts that another process is sending. */
function lockPendingAlerts(transaction: Database): Promise<PendingAlert[]> {
  return transaction
    .select({
      id: alerts.id,
      userId: alerts.userId,
      kind: alerts.kind,
      reportingMark: railroads.reportingMark,
      locomotiveNumber: alerts.locomotiveNumber,
      sightingCount: alerts.sightingCount,
      giveawayTitle: alerts.giveawayTitle,
      sighting: {
        id: sightings.id,
        direction: sightings.direction,
        locality: sightings.locality,
        observedAt: sightings.observedAt,
      },
      distanceMi: selectDistanceFromHomeMi(),
      isVisible: isAlertVisible(),
      ...quietHoursColumns,
    })
    .from(alerts)
    .innerJoin(users, eq(users.id, alerts.userId))
    .leftJoin(sightings, eq(sightings.id, alerts.sightingId))
    .leftJoin(railroads, eq(railroads.id, alerts.locomotiveRailroadId))
    .where(eq(alerts.status, 'pending'))
    .orderBy(alerts.createdAt)
    .for('update', { of: alerts, skipLocked: true });
}

/**
 * Pushes the pending alerts of users outside quiet hours. An alert stays pending
 * until its send succeeds, so a crash or a failure loses none. One that fails
 * {@link isAlertVisible} is marked as sent without a push.
 *
 * @throws AggregateError when a send fails, after the others are committed.
 */
export async function pushPendingAlerts({
  database,
  clock,
  pushGateway,
}: Dependencies): Promise<void> {
  const now = clock.now();
  const errors: unknown[] = [];

  await database.transaction(async (transaction) => {
    const sentIds: string[] = [];
    const sendAlert = async (alert: PendingAlert): Promise<void> => {
      if (alert.isVisible) {
        await pushGateway.send(alert.userId, createPushPayload(alert, now));
      }
      sentIds.push(alert.id);
    };
    const pendingAlerts = await lockPendingAlerts(transaction);
    await Promise.all(
      pendingAlerts
        .filter((alert) => !isInQuietHours(alert, now))
        .map((alert) => sendAlert(alert).catch((error) => errors.push(error)))
    );
    await transaction
      .update(alerts)
      .set({ status: 'sent' })
      .where(equalsAny(alerts.id, sentIds));
  });

  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} pushes failed`);
  }
}
