import { addDays } from 'date-fns';

import { LIMITS } from '@/core/api/generated/limits';
import type { Schemas } from '@/core/api/types';

type AccountRestriction =
  | { readonly kind: 'deletion_pending'; readonly requestedAt: string }
  | { readonly kind: 'suspended' | 'handle_required' };

/** Why the account cannot write, or null when it can. */
export function getAccountRestriction(
  user: Schemas['CurrentUser']
): AccountRestriction | null {
  if (user.deletionRequestedAt)
    return { kind: 'deletion_pending', requestedAt: user.deletionRequestedAt };
  if (user.suspendedAt) return { kind: 'suspended' };
  return user.handle === null ? { kind: 'handle_required' } : null;
}

export function getPurgeDate(deletionRequestedAt: Date | string): Date {
  return addDays(deletionRequestedAt, LIMITS.accounts.deletionDelayDays);
}
