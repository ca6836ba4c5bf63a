import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { type BadgeCode, badges, userBadges } from '../../db/schema/badges.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getBadgeProgress } from './progress.ts';
import type { Badge } from './schemas.ts';

export async function listBadges(
  database: Database,
  userId: string
): Promise<Badge[]> {
  const progress = await getBadgeProgress(database, userId);
  const rows = await database
    .select({ badge: badges, award: userBadges })
    .from(badges)
    .leftJoin(
      userBadges,
      and(eq(userBadges.code, badges.code), eq(userBadges.userId, userId))
    )
    .orderBy(badges.id);
  return rows.map(({ badge, award }) => ({
    ...badge,
    progress: award
      ? badge.threshold
      : Math.min(progress[badge.code], badge.threshold),
    earnedAt: award?.earnedAt ?? null,
    isNew: award?.seenAt === null,
  }));
}

export async function markBadgeSeen(
  { database, clock }: Dependencies,
  userId: string,
  code: BadgeCode
): Promise<void> {
  await database
    .update(userBadges)
    .set({ seenAt: clock.now() })
    .where(
      and(
        eq(userBadges.userId, userId),
        eq(userBadges.code, code),
        isNull(userBadges.seenAt)
      )
    );
}
