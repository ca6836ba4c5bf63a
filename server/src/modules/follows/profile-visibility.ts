import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { users } from '../../db/schema/users.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { isUserVisible } from './user-visibility.ts';

/** The condition that a row of `users` has a profile that the viewer may see. */
export function isProfileVisible(viewerId: string | null): SQL {
  return sql`(${isNotNull(users.handle)} and ${isUserVisible(users.id, viewerId)})`;
}

/**
 * @throws HttpError `not_found` when the viewer may not see the profile. A block
 * is refused like an unknown id, so the block is not revealed.
 */
export async function requireVisibleProfile(
  database: Database,
  userId: string,
  viewerId: string | null
): Promise<void> {
  const rowCount = await database.$count(
    users,
    and(eq(users.id, userId), isProfileVisible(viewerId))
  );
  if (rowCount === 0) throw createNotFoundError('user', userId);
}
