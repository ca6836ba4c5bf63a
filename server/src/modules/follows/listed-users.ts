import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { users } from '../../db/schema/users.ts';
import { commonErrors, type HttpError } from '../../http/errors.ts';
import { userSummaryColumns } from '../profiles/user-summary.ts';
import { isFollowing, isUserVisible } from './user-visibility.ts';

type ListedUserColumns = typeof userSummaryColumns & {
  readonly bio: typeof users.bio;
  readonly isFollowed: SQL<boolean>;
};

/** Selects a `ListedUser`. The query must join `users`. */
export function getListedUserColumns(
  viewerId: string | null
): ListedUserColumns {
  return {
    ...userSummaryColumns,
    bio: users.bio,
    isFollowed: isFollowing(viewerId, users.id),
  };
}

/** The condition that a row of `users` has a profile that the viewer may see. */
export function isProfileVisible(viewerId: string | null): SQL {
  return sql`(${isNotNull(users.handle)} and ${isUserVisible(users.id, viewerId)})`;
}

/** A block is refused like an unknown id, so the blocked user is not told. */
export function createUserNotFoundError(userId: string): HttpError {
  return commonErrors.create('not_found', `No visible user has id ${userId}`);
}

/** @throws HttpError `not_found` when the viewer may not see the profile. */
export async function requireVisibleProfile(
  database: Database,
  userId: string,
  viewerId: string | null
): Promise<void> {
  const rowCount = await database.$count(
    users,
    and(eq(users.id, userId), isProfileVisible(viewerId))
  );
  if (rowCount === 0) throw createUserNotFoundError(userId);
}
