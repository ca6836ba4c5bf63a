import { addMinutes, subDays } from 'date-fns';
import { desc, eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { alerts } from '../../src/db/schema/alerts.ts';
import { users } from '../../src/db/schema/users.ts';
import { watches } from '../../src/db/schema/watches.ts';
import { createNearbyAlerts } from '../../src/modules/alerts/nearby-alerts.ts';
import { createWatchlistAlerts } from '../../src/modules/alerts/watchlist-alerts.ts';
import type { SeedContext } from './context.ts';
import type { DemoSighting } from './sightings/index.ts';

const WATCHED_UNITS = [
  ['NS', '1069'],
  ['NS', '8099'],
  ['CSXT', '1827'],
  ['UP', '1988'],
  ['UP', '4014'],
] as const;

const ALERT_HISTORY_MINUTES = 8 * 60;
const UNREAD_ALERT_COUNT = 3;

async function seedWatches(context: SeedContext): Promise<void> {
  const { transaction, now, railfan, getRailroadId } = context;
  await transaction.insert(watches).values(
    WATCHED_UNITS.map(([reportingMark, number]) => ({
      userId: railfan.id,
      railroadId: getRailroadId(reportingMark),
      number,
      createdAt: subDays(now, 30),
    }))
  );
}

/** Gives the created alerts demo ids, and leaves the newest ones unread. */
async function markAlertsSent(context: SeedContext): Promise<void> {
  const { transaction, random } = context;
  const pendingAlerts = await transaction
    .select()
    .from(alerts)
    .where(eq(alerts.status, 'pending'))
    .orderBy(desc(alerts.createdAt));
  for (const [index, { id, createdAt }] of pendingAlerts.entries()) {
    const readAt = index < UNREAD_ALERT_COUNT ? null : addMinutes(createdAt, 1);
    await transaction
      .update(alerts)
      .set({ id: random.createId(), status: 'sent', readAt })
      .where(eq(alerts.id, id));
  }
}

/** Runs the alert rules for the demo railfan over the recent sightings. */
export async function seedAlerts(
  context: SeedContext,
  sightings: readonly DemoSighting[]
): Promise<void> {
  const { transaction, railfan } = context;
  await transaction
    .update(users)
    .set({ alertsOn: true })
    .where(eq(users.id, railfan.id));
  await seedWatches(context);

  const recentSightings = sightings.filter(
    ({ ageMinutes }) => ageMinutes < ALERT_HISTORY_MINUTES
  );
  for (const { id, observedAt } of sortBy(recentSightings, ['observedAt'])) {
    await createWatchlistAlerts(transaction, id, observedAt);
    await createNearbyAlerts(transaction, id, observedAt);
  }
  await markAlertsSent(context);
}
