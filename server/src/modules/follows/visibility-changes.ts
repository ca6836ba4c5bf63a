import { and, eq, gte } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { visibilityChanges } from '../../db/schema/follows.ts';

/** @param sortedUserIds - Sorted, so that concurrent calls cannot deadlock. */
export async function recordVisibilityChange(
  database: Database,
  sortedUserIds: readonly string[],
  changedAt: Date
): Promise<void> {
  await database
    .insert(visibilityChanges)
    .values(sortedUserIds.map((userId) => ({ userId, changedAt })))
    .onConflictDoUpdate({
      target: visibilityChanges.userId,
      set: { changedAt },
    });
}

export async function hasVisibilityChanged(
  database: Database,
  userId: string,
  since: Date
): Promise<boolean> {
  const rowCount = await database.$count(
    visibilityChanges,
    and(
      eq(visibilityChanges.userId, userId),
      gte(visibilityChanges.changedAt, since)
    )
  );
  return rowCount > 0;
}
