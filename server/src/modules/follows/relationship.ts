import { sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { followErrors } from './errors.ts';
import { emitVisibilityChange } from './events.ts';
import { recordVisibilityChange } from './visibility-changes.ts';

/**
 * Runs `write` under a lock on the pair of users, so that a follow cannot
 * commit beside a block. If rows changed, both users are notified to reload.
 *
 * @param write - Resolves to the rows that it inserted or deleted.
 */
export async function changeRelationship(
  { database, clock, realtime }: Dependencies,
  [userId, otherUserId]: readonly [string, string],
  write: (transaction: Database) => Promise<readonly unknown[]>
): Promise<void> {
  if (userId === otherUserId) {
    throw followErrors.create('own_account', `${userId} is the viewer's id`);
  }

  const sortedUserIds = [userId, otherUserId].sort();
  const isChanged = await database.transaction(async (transaction) => {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${sortedUserIds.join()}, 0))`
    );
    const changedRows = await write(transaction);
    if (changedRows.length === 0) return false;
    await recordVisibilityChange(transaction, sortedUserIds, clock.now());
    return true;
  });
  if (!isChanged) return;

  emitVisibilityChange(realtime, userId, otherUserId);
  emitVisibilityChange(realtime, otherUserId, userId);
}
