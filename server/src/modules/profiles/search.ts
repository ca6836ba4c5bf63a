import { and, desc, eq, ilike, max, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { escapeLikePattern } from '../../db/like.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import {
  getListedUserColumns,
  isProfileVisible,
} from '../follows/listed-users.ts';
import type { ListedUser } from '../follows/schemas.ts';
import { isSightingVisible } from '../sightings/visibility.ts';

const MAX_RESULT_COUNT = 30;
const RECENT_SIGHTING_COUNT = 200;

/** Earlier matches come first, then shorter handles, so an exact match leads. */
export function searchUsersByHandle(
  database: Database,
  searchText: string,
  viewerId: string | null
): Promise<ListedUser[]> {
  return database
    .select(getListedUserColumns(viewerId))
    .from(users)
    .where(
      and(
        ilike(users.handle, `%${escapeLikePattern(searchText)}%`),
        isProfileVisible(viewerId)
      )
    )
    .orderBy(
      sql`strpos(lower(${users.handle}), lower(${searchText}))`,
      sql`length(${users.handle})`,
      users.handle
    )
    .limit(MAX_RESULT_COUNT);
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
