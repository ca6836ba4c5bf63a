import { eq } from 'drizzle-orm';

import { getOnlyRow, isConstraintViolation } from '../../db/results.ts';
import { type UserRow, users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { accountErrors } from './errors.ts';
import type { UserChanges } from './schemas.ts';

export async function updateUser(
  { database }: Dependencies,
  viewer: UserRow,
  changes: UserChanges
): Promise<UserRow> {
  if (Object.keys(changes).length === 0) return viewer;
  try {
    return getOnlyRow(
      await database
        .update(users)
        .set(changes)
        .where(eq(users.id, viewer.id))
        .returning()
    );
  } catch (error) {
    if (!isConstraintViolation(error, 'users_handle_key')) throw error;
    const message = 'Another account has this handle';
    throw accountErrors.create('handle_taken', message, { handle: message });
  }
}
