import { subDays } from 'date-fns';

import { userBadges } from '../../src/db/schema/badges.ts';
import { awardBadges } from '../../src/modules/badges/award.ts';
import type { SeedContext } from './context.ts';

const BADGE_AGE_DAYS = 7;

export async function seedBadges(context: SeedContext): Promise<void> {
  const { transaction, now, railfan, moderator, members } = context;
  for (const user of [railfan, moderator, ...members]) {
    await awardBadges(transaction, user.id, subDays(now, BADGE_AGE_DAYS));
  }
  // The app celebrates every badge that its owner has not seen.
  await transaction.update(userBadges).set({ seenAt: now });
}
