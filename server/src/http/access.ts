import { attempt } from 'es-toolkit';

import type { UserRow } from '../db/schema/users.ts';
import { commonErrors } from './errors.ts';
import type { Viewer } from './sessions.ts';

function requireAccount(viewer: Viewer | null): Viewer {
  if (viewer) return viewer;
  throw commonErrors.create('unauthenticated', 'A Bearer token is required');
}

export function requireUnsuspended(user: UserRow): void {
  if (!user.suspendedAt) return;
  throw commonErrors.create('account_suspended', 'The account is suspended');
}

function requireMember(viewer: Viewer | null): Viewer {
  const account = requireAccount(viewer);
  requireUnsuspended(account);
  if (account.deletionRequestedAt) {
    throw commonErrors.create(
      'deletion_pending',
      'Account deletion is pending'
    );
  }
  if (account.handle === null) {
    throw commonErrors.create('handle_required', 'The account has no handle');
  }
  return account;
}

function requireModerator(viewer: Viewer | null): Viewer {
  const member = requireMember(viewer);
  if (member.role === 'moderator') return member;
  throw commonErrors.create('forbidden', 'The moderator role is required');
}

export function hasModeratorAccess(viewer: Viewer | null): boolean {
  const [refusal] = attempt(() => requireModerator(viewer));
  return refusal === null;
}

export interface ViewerByAccess {
  /** Anyone. */
  readonly guest: Viewer | null;
  /** Any session, also of a new, suspended or deletion-pending account. */
  readonly account: Viewer;
  /** An active account with a handle. */
  readonly member: Viewer;
  readonly moderator: Viewer;
}

export type Access = keyof ViewerByAccess;

/** Each check returns the viewer, or throws the refusal. */
export const ACCESS_CHECKS: {
  readonly [Level in Access]: (viewer: Viewer | null) => ViewerByAccess[Level];
} = {
  guest: (viewer) => viewer,
  account: requireAccount,
  member: requireMember,
  moderator: requireModerator,
};
