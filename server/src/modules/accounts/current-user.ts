import type { UserRow } from '../../db/schema/users.ts';
import type { CurrentUser } from './schemas.ts';

export function toCurrentUser(user: UserRow): CurrentUser {
  return { ...user, avatarUrl: user.avatarKey && `/photos/${user.avatarKey}` };
}
