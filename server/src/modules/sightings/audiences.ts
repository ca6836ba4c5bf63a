import { eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { blocks, follows } from '../../db/schema/follows.ts';
import type { Audience } from '../../realtime/realtime.ts';
import { getUserRoom, SIGHTINGS_ROOM } from '../../realtime/rooms.ts';

/** Everyone but the users who blocked the author or whom the author blocked. */
export async function getPublicAudience(
  database: Database,
  authorId: string
): Promise<Required<Audience>> {
  const blockedUsers = await database
    .select({ id: blocks.blockedId })
    .from(blocks)
    .where(eq(blocks.blockerId, authorId))
    .union(
      database
        .select({ id: blocks.blockerId })
        .from(blocks)
        .where(eq(blocks.blockedId, authorId))
    );
  return {
    rooms: [SIGHTINGS_ROOM],
    excludedRooms: blockedUsers.map((user) => getUserRoom(user.id)),
  };
}

/** The rooms of the author and the author's followers. */
export async function getFollowerRooms(
  database: Database,
  authorId: string
): Promise<string[]> {
  const followers = await database
    .select({ id: follows.followerId })
    .from(follows)
    .where(eq(follows.followeeId, authorId));
  return [authorId, ...followers.map((user) => user.id)].map(getUserRoom);
}
