import { and, desc, eq, ilike, max, not, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { escapeLikePattern, MIN_INFIX_LENGTH } from '../../db/like.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import { getListedUserColumns } from '../follows/listed-users.ts';
import { isProfileVisible } from '../follows/profile-visibility.ts';
import type { ListedUser } from '../follows/schemas.ts';
import { isSightingVisible } from '../sightings/visibility.ts';

const MAX_RESULT_COUNT = 30;
const RECENT_SIGHTING_COUNT = 200;

/** The expression of `users_handle_prefix_index`. */
const sortKey = sql`lower(${users.handle}) collate "C"`;

function selectUsers(
  database: Database,
  viewerId: string | null,
  condition: SQL | undefined,
  limit: number
): Promise<ListedUser[]> {
  return database
    .select(getListedUserColumns(viewerId))
    .from(users)
    .where(and(condition, isProfileVisible(viewerId)))
    .orderBy(sortKey)
    .limit(limit);
}

/**
 * Lists the handles that start with `searchText`, then, if it has at least
 * {@link MIN_INFIX_LENGTH} characters, those that contain it. Each group is
 * alphabetical, so an exact match leads.
 */
export async function searchUsersByHandle(
  database: Database,
  searchText: string,
  viewerId: string | null
): Promise<ListedUser[]> {
  const pattern = escapeLikePattern(searchText.toLowerCase());
  const isPrefixMatch = sql`${sortKey} like ${`${pattern}%`}`;
  const prefixMatches = await selectUsers(
    database,
    viewerId,
    isPrefixMatch,
    MAX_RESULT_COUNT
  );
  if (searchText.length < MIN_INFIX_LENGTH) return prefixMatches;

  const otherMatches = await selectUsers(
    database,
    viewerId,
    and(ilike(users.handle, `%${pattern}%`), not(isPrefixMatch)),
    MAX_RESULT_COUNT - prefixMatches.length
  );
  return [...prefixMatches, ...otherMatches];
}

/** The authors of the latest sightings that the viewer may see. */
export function listRecentAuthors(
  database: Database,
  viewerId: string | null
): Promise<ListedUser[]> {
  const recentSightings = database
    .select({ userId: sightings.userId, observedAt: sightings.observedAt })
    .from(sightings)
    .where(isSightingVisible(viewerId))
    .orderBy(desc(sightings.observedAt))
    .limit(RECENT_SIGHTING_COUNT)
    .as('recent_sightings');
  return database
    .select(getListedUserColumns(viewerId))
    .from(recentSightings)
    .innerJoin(users, eq(users.id, recentSightings.userId))
    .where(sql`${users.id} is distinct from ${viewerId}`)
    .groupBy(users.id)
    .orderBy(desc(max(recentSightings.observedAt)), users.id)
    .limit(MAX_RESULT_COUNT);
}
