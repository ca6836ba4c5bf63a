import type { Database } from '../../db/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { pushAlertsJob } from './jobs.ts';
import { insertAlerts } from './store.ts';

/** Alerts a giveaway's winner once `transaction` commits. */
export async function enqueueGiveawayAlert(
  transaction: Database,
  { clock, jobQueue }: Dependencies,
  draw: { readonly winnerId: string; readonly giveawayTitle: string }
): Promise<void> {
  await insertAlerts(transaction, [
    {
      userId: draw.winnerId,
      kind: 'giveaway',
      giveawayTitle: draw.giveawayTitle,
      createdAt: clock.now(),
    },
  ]);
  await jobQueue.enqueue(transaction, pushAlertsJob, {});
}
