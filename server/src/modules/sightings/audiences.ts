import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { blocks, follows } from '../../db/schema/follows.ts';
import { type SightingRow, sightings } from '../../db/schema/sightings.ts';
import type { Audience } from '../../realtime/realtime.ts';
import { getUserRoom, SIGHTINGS_ROOM } from '../../realtime/rooms.ts';
import { isUserActive } from '../follows/user-visibility.ts';
import { isSightingVisible } from './visibility.ts';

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

/** The rooms of the author and the author's active followers. */
export async function getFollowerRooms(
  database: Database,
  authorId: string
): Promise<string[]> {
  const followers = await database
    .select({ id: follows.followerId })
    .from(follows)
    .where(
      and(eq(follows.followeeId, authorId), isUserActive(follows.followerId))
    );
  return [authorId, ...followers.map((user) => user.id)].map(getUserRoom);
}

/** Those who may see the sighting: nobody, if its author was just suspended. */
export async function getAudience(
  database: Database,
  { id, userId, visibility }: Pick<SightingRow, 'id' | 'userId' | 'visibility'>
): Promise<Audience> {
  const visibleCount = await database.$count(
    sightings,
    and(eq(sightings.id, id), isSightingVisible(userId))
  );
  if (visibleCount === 0) return { rooms: [] };

  const publicAudience = await getPublicAudience(database, userId);
  if (visibility === 'public') return publicAudience;
  return { ...publicAudience, rooms: await getFollowerRooms(database, userId) };
}
