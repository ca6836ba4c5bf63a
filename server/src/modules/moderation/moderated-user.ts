import { users } from '../../db/schema/users.ts';
import { userSummaryColumns } from '../profiles/user-summary.ts';

/** Selects a `ModeratedUser`. The query must include `users`. */
export const moderatedUserColumns = {
  ...userSummaryColumns,
  bio: users.bio,
  role: users.role,
  suspendedAt: users.suspendedAt,
};
