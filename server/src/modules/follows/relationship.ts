import { sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { followErrors } from './errors.ts';
import { visibilityChangedEvent } from './events.ts';

/**
 * Runs `write` under a lock on the pair of users, so that a follow cannot
 * commit beside a block. After the commit, both users are told to reload.
 *
 * @param write - Resolves to the rows that it inserted or deleted.
 */
export async function changeRelationship(
  { database, realtime }: Dependencies,
  [userId, otherUserId]: readonly [string, string],
  write: (transaction: Database) => Promise<readonly unknown[]>
): Promise<void> {
  if (userId === otherUserId) {
    throw followErrors.create('own_account', `${userId} is the viewer's id`);
  }

  const lockKey = [userId, otherUserId].sort().join();
  const changedRows = await database.transaction(async (transaction) => {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`
    );
    return write(transaction);
  });
  if (changedRows.length === 0) return;

  realtime.emit(
    visibilityChangedEvent,
    { userId: otherUserId },
    { rooms: [getUserRoom(userId)] }
  );
  realtime.emit(
    visibilityChangedEvent,
    { userId },
    { rooms: [getUserRoom(otherUserId)] }
  );
}
