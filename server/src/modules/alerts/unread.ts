import { and, count, eq, isNull, lte } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/results.ts';
import { alerts } from '../../db/schema/alerts.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { isAlertVisible } from './visibility.ts';

export async function countUnreadAlerts(
  database: Database,
  userId: string
): Promise<number> {
  const rows = await database
    .select({ unreadCount: count() })
    .from(alerts)
    .leftJoin(sightings, eq(sightings.id, alerts.sightingId))
    .where(
      and(eq(alerts.userId, userId), isNull(alerts.readAt), isAlertVisible())
    );
  return getOnlyRow(rows).unreadCount;
}

/** Leaves an alert that was created after `createdUntil` unread. */
export async function markAlertsRead(
  database: Database,
  userId: string,
  { createdUntil, now }: { readonly createdUntil: Date; readonly now: Date }
): Promise<void> {
  await database
    .update(alerts)
    .set({ readAt: now })
    .where(
      and(
        eq(alerts.userId, userId),
        isNull(alerts.readAt),
        lte(alerts.createdAt, createdUntil)
      )
    );
}
