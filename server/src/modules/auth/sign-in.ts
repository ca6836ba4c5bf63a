import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/results.ts';
import { type UserRow, users } from '../../db/schema/users.ts';
import { createSession } from '../../http/sessions.ts';
import { toCurrentUser } from '../accounts/current-user.ts';
import type { SignInResult } from './schemas.ts';

/** @param email - Null always creates an account. */
export async function findOrCreateUser(
  transaction: Database,
  email: string | null,
  now: Date
): Promise<UserRow> {
  return getOnlyRow(
    await transaction
      .insert(users)
      .values({ email, createdAt: now })
      // Unlike DO NOTHING, this update returns the existing row.
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning()
  );
}

export async function signInUser(
  transaction: Database,
  user: UserRow,
  now: Date
): Promise<SignInResult> {
  return {
    token: await createSession(transaction, user.id, now),
    user: toCurrentUser(user),
  };
}
