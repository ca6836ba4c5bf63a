import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import {
  type BadgeCode,
  badgeCodeEnum,
  userBadges,
} from '../../db/schema/badges.ts';
import type { Dependencies } from '../../dependencies.ts';
import { BADGE_THRESHOLDS, getBadgeProgress } from './progress.ts';
import type { Badge } from './schemas.ts';

export async function listBadges(
  database: Database,
  userId: string
): Promise<Badge[]> {
  const [progress, awards] = await Promise.all([
    getBadgeProgress(database, userId),
    database.select().from(userBadges).where(eq(userBadges.userId, userId)),
  ]);
  return badgeCodeEnum.enumValues.map((code) => {
    const threshold = BADGE_THRESHOLDS[code];
    const award = awards.find((row) => row.code === code);
    return {
      code,
      threshold,
      progress: award ? threshold : Math.min(progress[code], threshold),
      earnedAt: award?.earnedAt ?? null,
      isNew: award?.seenAt === null,
    };
  });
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
