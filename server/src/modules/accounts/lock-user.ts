import { eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { type UserRow, users } from '../../db/schema/users.ts';
import { createNotFoundError } from '../../http/errors.ts';

/**
 * Makes other transactions that lock the user wait until this one ends.
 *
 * @throws HttpError `not_found` when no user has `userId`.
 */
export async function lockUser(
  transaction: Database,
  userId: string
): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (user) return user;
  throw createNotFoundError('user', userId);
}
