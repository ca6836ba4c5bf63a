import { and, eq, isNull } from 'drizzle-orm';

import { getOnlyRow } from '../../db/results.ts';
import { sessions, type UserRow, users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { broadcastUserSightings } from '../sightings/broadcast.ts';

/** Hides the account and ends its sessions. A repeat keeps the first date. */
export async function requestDeletion(
  dependencies: Dependencies,
  userId: string
): Promise<void> {
  const { database, clock, realtime } = dependencies;
  await database.transaction(async (transaction) => {
    await transaction
      .update(users)
      .set({ deletionRequestedAt: clock.now() })
      .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)));
    await transaction.delete(sessions).where(eq(sessions.userId, userId));
  });
  realtime.disconnectRoom(getUserRoom(userId));
  await broadcastUserSightings(dependencies, userId);
}

export async function cancelDeletion(
  dependencies: Dependencies,
  user: UserRow
): Promise<UserRow> {
  if (!user.deletionRequestedAt) return user;
  const restoredUser = getOnlyRow(
    await dependencies.database
      .update(users)
      .set({ deletionRequestedAt: null })
      .where(eq(users.id, user.id))
      .returning()
  );
  await broadcastUserSightings(dependencies, user.id);
  return restoredUser;
}
