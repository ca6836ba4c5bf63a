import type { QueryKey } from '@tanstack/react-query';

import { GUEST_ACCOUNT_ID } from '../session/session-context';
import { isAccountQuery } from './query-keys';

type RecordSelector = <Data extends { readonly id: string }>(
  previousData: Data | undefined,
  previousQuery: { readonly queryKey: QueryKey } | undefined
) => Data | undefined;

/**
 * A `placeholderData` that keeps the guest's record `id` while a sign-in changes
 * the query key, so that a control stays mounted and can resume their action.
 */
export function keepGuestRecord(id: string): RecordSelector {
  return (previousData, previousQuery) =>
    previousData?.id === id &&
    previousQuery &&
    isAccountQuery(previousQuery, GUEST_ACCOUNT_ID)
      ? previousData
      : undefined;
}
