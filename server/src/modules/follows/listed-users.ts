import type { SQL } from 'drizzle-orm';

import { users } from '../../db/schema/users.ts';
import { userSummaryColumns } from '../profiles/user-summary.ts';
import { isFollowing } from './user-visibility.ts';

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
