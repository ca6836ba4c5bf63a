import { randomInt } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { giveawayEntries, giveaways } from '../../db/schema/giveaways.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueGiveawayAlert } from '../alerts/giveaway-alert.ts';
import { isUserActive } from '../follows/user-visibility.ts';
import { recordModeration } from '../moderation/log.ts';
import type { GiveawayCommand } from './drafts.ts';
import { giveawayErrors } from './errors.ts';
import { getPhase } from './phase.ts';
import { lockGiveaway } from './queries.ts';

/** Every active entrant has the same probability. Undefined without one. */
export async function pickWinnerId(
  database: Database,
  giveawayId: string
): Promise<string | undefined> {
  const entries = await database
    .select({ userId: giveawayEntries.userId })
    .from(giveawayEntries)
    .where(
      and(
        eq(giveawayEntries.giveawayId, giveawayId),
        isUserActive(giveawayEntries.userId)
      )
    );
  if (entries.length === 0) return undefined;
  return entries[randomInt(entries.length)]?.userId;
}

/** Closes an ended giveaway, with a winner if it has an active entrant. */
export async function drawGiveaway(
  dependencies: Dependencies,
  { moderatorId, giveawayId }: GiveawayCommand
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction(async (transaction) => {
    const giveaway = await lockGiveaway(transaction, giveawayId, 'update');
    const phase = getPhase(giveaway, clock.now());
    if (phase !== 'ended') {
      throw giveawayErrors.create(
        phase === 'closed' ? 'giveaway_already_drawn' : 'giveaway_not_ended',
        `The giveaway's phase is ${phase}`
      );
    }

    const winnerId = await pickWinnerId(transaction, giveawayId);
    await transaction
      .update(giveaways)
      .set({ status: 'closed', winnerId, hasWinner: winnerId !== undefined })
      .where(eq(giveaways.id, giveawayId));
    await recordModeration(transaction, {
      moderatorId,
      action: 'draw_giveaway',
      targetId: giveawayId,
      createdAt: clock.now(),
    });
    if (winnerId) {
      await enqueueGiveawayAlert(transaction, dependencies, {
        winnerId,
        giveawayTitle: giveaway.title,
      });
    }
  });
}
