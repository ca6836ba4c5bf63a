import { giveawayEntries } from '../../db/schema/giveaways.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { giveawayErrors } from './errors.ts';
import { getPhase } from './phase.ts';
import { countPublishedSightings, lockGiveaway } from './queries.ts';

export async function enterGiveaway(
  { database, clock }: Dependencies,
  userId: string,
  giveawayId: string
): Promise<void> {
  await database.transaction(async (transaction) => {
    const giveaway = await lockGiveaway(transaction, giveawayId, 'share');
    const phase = getPhase(giveaway, clock.now());
    if (phase === 'draft') throw createNotFoundError('giveaway', giveawayId);
    if (phase !== 'open') {
      throw giveawayErrors.create(
        'giveaway_not_open',
        `The giveaway's phase is ${phase}`
      );
    }

    const sightingCount = await countPublishedSightings(transaction, userId);
    if (sightingCount < giveaway.minSightings) {
      throw giveawayErrors.create(
        'too_few_sightings',
        `minSightings is ${giveaway.minSightings}; the user has ${sightingCount}`
      );
    }

    const [entry] = await transaction
      .insert(giveawayEntries)
      .values({ giveawayId, userId, createdAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!entry) {
      throw giveawayErrors.create(
        'giveaway_already_entered',
        'The user has already entered the giveaway'
      );
    }
  });
}
