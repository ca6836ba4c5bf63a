import { subDays } from 'date-fns';
import { lt } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../db/client.ts';
import { alerts } from '../../db/schema/alerts.ts';
import type { Dependencies } from '../../dependencies.ts';
import { defineJob, defineScheduledJob } from '../../jobs/define-job.ts';
import { pushPendingAlerts } from './delivery.ts';
import { ALERT_LIMITS } from './limits.ts';
import { createNearbyAlerts } from './nearby-alerts.ts';
import { withAlertLock } from './store.ts';
import { createSummaryAlerts } from './summaries.ts';
import { createWatchlistAlerts } from './watchlist-alerts.ts';

/** Runs `createAlerts` under the alert lock, and pushes after the commit. */
async function createAndPushAlerts(
  dependencies: Dependencies,
  createAlerts: (transaction: Database, now: Date) => Promise<void>
): Promise<void> {
  await withAlertLock(dependencies.database, (transaction) =>
    createAlerts(transaction, dependencies.clock.now())
  );
  await pushPendingAlerts(dependencies);
}

export const sightingAlertsJob = defineJob({
  name: 'create-sighting-alerts',
  schema: z.object({ sightingId: z.uuid() }),
  handler: ({ sightingId }, dependencies) =>
    createAndPushAlerts(dependencies, async (transaction, now) => {
      // A user gets one alert for a sighting, so the first kind takes priority.
      await createWatchlistAlerts(transaction, sightingId, now);
      await createNearbyAlerts(transaction, sightingId, now);
    }),
});

/** For an edited sighting, which is not new and so sends no nearby alert. */
export const watchlistAlertsJob = defineJob({
  name: 'create-watchlist-alerts',
  schema: z.object({ sightingId: z.uuid() }),
  handler: ({ sightingId }, dependencies) =>
    createAndPushAlerts(dependencies, (transaction, now) =>
      createWatchlistAlerts(transaction, sightingId, now)
    ),
});

export const pushAlertsJob = defineJob({
  name: 'push-alerts',
  schema: z.object({}),
  handler: (_payload, dependencies) => pushPendingAlerts(dependencies),
});

/** Sends the alerts that the hourly limit or quiet hours deferred. */
export const deferredAlertsJob = defineScheduledJob({
  name: 'send-deferred-alerts',
  cron: '* * * * *',
  handler: (dependencies) =>
    createAndPushAlerts(dependencies, createSummaryAlerts),
});

export const purgeAlertsJob = defineScheduledJob({
  name: 'purge-alerts',
  cron: '20 8 * * *',
  handler: async ({ database, clock }) => {
    const cutoff = subDays(clock.now(), ALERT_LIMITS.retentionDays);
    await database.delete(alerts).where(lt(alerts.createdAt, cutoff));
  },
});
