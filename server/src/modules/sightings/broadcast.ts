import { subHours } from 'date-fns';
import { and, eq, gte, type SQL, sql } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import { sightings } from '../../db/schema/sightings.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getFollowerRooms, getPublicAudience } from './audiences.ts';
import { createTombstone, sightingUpdateEvent } from './events.ts';
import { SIGHTING_LIMITS } from './limits.ts';
import { selectSightings } from './select.ts';
import { isPublishedBy, isSightingVisible } from './visibility.ts';

/**
 * Sends each sighting to those who may see it, and its tombstone to those who
 * could see it before.
 *
 * @param condition - Selects sightings of one author.
 */
async function broadcastSightings(
  { database, realtime }: Dependencies,
  condition: SQL
): Promise<void> {
  const rows = await database.select().from(sightings).where(condition);
  const authorId = rows[0]?.userId;
  if (!authorId) return;

  const publicAudience = await getPublicAudience(database, authorId);
  const { excludedRooms } = publicAudience;
  const followerRooms = rows.some((row) => row.visibility === 'followers')
    ? await getFollowerRooms(database, authorId)
    : [];
  const followerAudience = { rooms: followerRooms, excludedRooms };
  // Read last, so that a slower broadcast does not send an older version.
  const visibleSightings = keyBy(
    await selectSightings(
      database,
      and(condition, isSightingVisible(authorId))
    ),
    (sighting) => sighting.id
  );

  for (const row of rows) {
    const sighting = visibleSightings[row.id];
    const isPublic =
      row.visibility === 'public' && sighting?.visibility !== 'followers';
    const audience = isPublic ? publicAudience : followerAudience;
    const change = sighting ?? createTombstone(row);
    realtime.emit(sightingUpdateEvent, change, audience);

    if (row.visibility === 'followers' && row.restrictedAt) {
      realtime.emit(sightingUpdateEvent, createTombstone(row), {
        rooms: publicAudience.rooms,
        excludedRooms: [...excludedRooms, ...followerRooms],
      });
    }
  }
}

/** Call it after the commit of a change, which must set `updatedAt`. */
export function broadcastSighting(
  dependencies: Dependencies,
  id: string
): Promise<void> {
  return broadcastSightings(dependencies, eq(sightings.id, id));
}

/**
 * Removes or restores a user's pins on every map. Call it after the commit that
 * makes the account inactive or active.
 */
export async function broadcastUserSightings(
  dependencies: Dependencies,
  userId: string
): Promise<void> {
  const now = dependencies.clock.now();
  const windowStart = subHours(now, SIGHTING_LIMITS.maxWindowHours);
  const isOnMap = sql`${isPublishedBy(userId)} and ${gte(sightings.observedAt, windowStart)}`;
  await dependencies.database
    .update(sightings)
    .set({ updatedAt: now })
    .where(isOnMap);
  await broadcastSightings(dependencies, isOnMap);
}
