import type { Database } from '../../db/client.ts';
import { badges, userBadges } from '../../db/schema/badges.ts';
import { lockUser } from '../accounts/lock-user.ts';
import type { BadgeAward } from './events.ts';
import { getBadgeProgress } from './progress.ts';

/**
 * Awards each badge whose threshold the user has reached. Call it in the
 * transaction that publishes a sighting or approves an edit, after the write.
 *
 * @returns The badges that this call awarded.
 */
export async function awardBadges(
  transaction: Database,
  userId: string,
  now: Date
): Promise<BadgeAward[]> {
  // Without the lock, the concurrent 99th and 100th sightings both count 99.
  await lockUser(transaction, userId);

  const progress = await getBadgeProgress(transaction, userId);
  const allBadges = await transaction.select().from(badges).orderBy(badges.id);
  const reachedBadges = allBadges.filter(
    ({ code, threshold }) => progress[code] >= threshold
  );
  if (reachedBadges.length === 0) return [];

  return transaction
    .insert(userBadges)
    .values(reachedBadges.map(({ code }) => ({ userId, code, earnedAt: now })))
    .onConflictDoNothing()
    .returning({ userId: userBadges.userId, code: userBadges.code });
}
