import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { blocks, follows } from '../../db/schema/follows.ts';
import { users } from '../../db/schema/users.ts';

/** A user id, as a value or as a column of the enclosing query. */
export type UserIdOperand = string | SQLWrapper;

/** The condition that the account is neither suspended nor pending deletion. */
export function isUserActive(userId: UserIdOperand): SQL {
  return sql`not exists (
    select from ${users} inactive_user
    where inactive_user.id = ${userId}
      and (inactive_user.suspended_at is not null
        or inactive_user.deletion_requested_at is not null)
  )`;
}

/** `not in` adds no joins to plan, and runs once for a constant `viewerId`. */
function hasNoBlock(userId: UserIdOperand, viewerId: UserIdOperand): SQL {
  return sql`${userId} not in (
    select block.blocked_id from ${blocks} block where block.blocker_id = ${viewerId}
    union all
    select block.blocker_id from ${blocks} block where block.blocked_id = ${viewerId}
  )`;
}

/** A null id is a guest, who neither follows nor is followed. */
export function isFollowing(
  followerId: UserIdOperand | null,
  followeeId: UserIdOperand | null
): SQL<boolean> {
  if (followerId === null || followeeId === null) return sql`false`;
  return sql`exists (
    select from ${follows} follow
    where follow.follower_id = ${followerId} and follow.followee_id = ${followeeId}
  )`;
}

/**
 * The condition that the viewer may see the user: the account is active, and
 * neither has blocked the other.
 *
 * @param viewerId - Null for a guest.
 */
export function isUserVisible(
  userId: UserIdOperand,
  viewerId: UserIdOperand | null
): SQL {
  if (viewerId === null) return isUserActive(userId);
  return sql`(${isUserActive(userId)} and ${hasNoBlock(userId, viewerId)})`;
}
