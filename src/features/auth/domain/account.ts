import { addDays } from 'date-fns';

import { LIMITS } from '@/core/api/generated/limits';
import type { Schemas } from '@/core/api/types';

export type AccountRestriction =
  'deletion_pending' | 'suspended' | 'handle_required';

/** Why the account cannot write, or null when it can. */
export function getAccountRestriction(
  user: Schemas['CurrentUser']
): AccountRestriction | null {
  if (user.deletionRequestedAt) return 'deletion_pending';
  if (user.suspendedAt) return 'suspended';
  return user.handle === null ? 'handle_required' : null;
}

export function getPurgeDate(deletionRequestedAt: Date | string): Date {
  return addDays(deletionRequestedAt, LIMITS.accounts.deletionDelayDays);
}
