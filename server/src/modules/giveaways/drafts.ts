import { eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/results.ts';
import { type GiveawayRow, giveaways } from '../../db/schema/giveaways.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recordModeration } from '../moderation/log.ts';
import { giveawayErrors } from './errors.ts';
import { lockGiveaway } from './queries.ts';
import type { GiveawayInput } from './schemas.ts';

export interface GiveawayCommand {
  readonly moderatorId: string;
  readonly giveawayId: string;
}

/** @returns The draft's id. */
export function createDraft(
  { database, clock }: Dependencies,
  moderatorId: string,
  input: GiveawayInput
): Promise<string> {
  const createdAt = clock.now();
  return database.transaction(async (transaction) => {
    const { id } = getOnlyRow(
      await transaction
        .insert(giveaways)
        .values({ ...input, createdAt })
        .returning()
    );
    await recordModeration(transaction, {
      moderatorId,
      action: 'create_giveaway',
      targetId: id,
      createdAt,
    });
    return id;
  });
}

/** Only a draft can change: entrants rely on an open giveaway's terms. */
function changeDraft(
  { database, clock }: Dependencies,
  { moderatorId, giveawayId }: GiveawayCommand,
  action: 'update_giveaway' | 'delete_giveaway' | 'open_giveaway',
  applyChange: (transaction: Database, draft: GiveawayRow) => Promise<unknown>
): Promise<void> {
  return database.transaction(async (transaction) => {
    const giveaway = await lockGiveaway(transaction, giveawayId, 'update');
    if (giveaway.status !== 'draft') {
      throw giveawayErrors.create(
        'giveaway_not_draft',
        `The giveaway's status is ${giveaway.status}`
      );
    }
    await applyChange(transaction, giveaway);
    await recordModeration(transaction, {
      moderatorId,
      action,
      targetId: giveawayId,
      createdAt: clock.now(),
    });
  });
}

export function updateDraft(
  dependencies: Dependencies,
  command: GiveawayCommand,
  input: GiveawayInput
): Promise<void> {
  return changeDraft(
    dependencies,
    command,
    'update_giveaway',
    (transaction, { id }) =>
      transaction.update(giveaways).set(input).where(eq(giveaways.id, id))
  );
}

export function deleteDraft(
  dependencies: Dependencies,
  command: GiveawayCommand
): Promise<void> {
  return changeDraft(
    dependencies,
    command,
    'delete_giveaway',
    (transaction, { id }) =>
      transaction.delete(giveaways).where(eq(giveaways.id, id))
  );
}

export function openDraft(
  dependencies: Dependencies,
  command: GiveawayCommand
): Promise<void> {
  return changeDraft(
    dependencies,
    command,
    'open_giveaway',
    (transaction, { id, endsAt }) => {
      if (endsAt <= dependencies.clock.now()) {
        throw giveawayErrors.create(
          'giveaway_end_passed',
          `endsAt ${endsAt.toISOString()} is in the past`
        );
      }
      return transaction
        .update(giveaways)
        .set({ status: 'open' })
        .where(eq(giveaways.id, id));
    }
  );
}
