import { eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { getOnlyRow, isConstraintViolation } from '../../db/results.ts';
import { photos } from '../../db/schema/photos.ts';
import { type UserRow, users } from '../../db/schema/users.ts';
import { requireUnsuspended } from '../../http/access.ts';
import { attachPhoto, releasePhotos } from '../photos/attachment.ts';
import { accountErrors } from './errors.ts';
import { lockUser } from './lock-user.ts';
import type { UserChanges } from './schemas.ts';

/** A suspended user may still change the settings that only they can see. */
function requireProfileAccess(user: UserRow, changes: UserChanges): void {
  const { handle, bio, avatarKey } = changes;
  const changesProfile = [handle, bio, avatarKey].some(
    (value) => value !== undefined
  );
  if (changesProfile) requireUnsuspended(user);
}

async function replaceAvatar(
  transaction: Database,
  user: UserRow,
  avatarKey: string | null
): Promise<void> {
  if (avatarKey === user.avatarKey) return;
  if (avatarKey !== null) {
    await attachPhoto(transaction, {
      storageKey: avatarKey,
      uploaderId: user.id,
      purpose: 'avatar',
    });
  }
  if (user.avatarKey !== null) {
    await releasePhotos(transaction, eq(photos.storageKey, user.avatarKey));
  }
}

async function applyChanges(
  transaction: Database,
  userId: string,
  changes: UserChanges
): Promise<UserRow> {
  const user = await lockUser(transaction, userId);
  requireProfileAccess(user, changes);
  if (Object.keys(changes).length === 0) return user;
  if (changes.avatarKey !== undefined) {
    await replaceAvatar(transaction, user, changes.avatarKey);
  }
  return getOnlyRow(
    await transaction
      .update(users)
      .set(changes)
      .where(eq(users.id, userId))
      .returning()
  );
}

export async function updateUser(
  database: Database,
  userId: string,
  changes: UserChanges
): Promise<UserRow> {
  try {
    return await database.transaction((transaction) =>
      applyChanges(transaction, userId, changes)
    );
  } catch (error) {
    if (!isConstraintViolation(error, 'users_handle_key')) throw error;
    const message = 'Another account has this handle';
    throw accountErrors.create('handle_taken', message, { handle: message });
  }
}
