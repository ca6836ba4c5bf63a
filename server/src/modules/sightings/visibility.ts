import { and, eq, type SQL, sql } from 'drizzle-orm';

import { sightings } from '../../db/schema/sightings.ts';
import {
  isFollowing,
  isUserActive,
  isUserVisible,
  type UserIdOperand,
} from '../follows/user-visibility.ts';

/**
 * The one condition that decides whether a viewer may see a row of
 * `sightings`.
 *
 * An inactive follower is outside the audience, because the author can neither
 * list nor block one.
 *
 * @param viewerId - Null for a guest.
 */
export function isSightingVisible(viewerId: UserIdOperand | null): SQL {
  const isInAudience =
    viewerId === null
      ? sql`false`
      : sql`${sightings.userId} = ${viewerId}
        or (${isFollowing(viewerId, sightings.userId)} and ${isUserActive(viewerId)})`;
  return sql`(${sightings.status} = 'published'
    and (${sightings.visibility} = 'public' or ${isInAudience})
    and ${isUserVisible(sightings.userId, viewerId)})`;
}

/** The user's own sightings, as the logbook shows them. */
export function isLoggedBy(userId: string): SQL | undefined {
  return and(eq(sightings.userId, userId), isSightingVisible(userId));
}

/** Unlike {@link isLoggedBy}, it also holds while the account is inactive. */
export function isPublishedBy(userId: string): SQL | undefined {
  return and(eq(sightings.userId, userId), eq(sightings.status, 'published'));
}
