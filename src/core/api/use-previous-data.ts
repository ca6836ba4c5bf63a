import type { QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useSession } from '../session/session-context';
import { isAccountQuery } from './query-keys';

type PreviousDataSelector = <Data>(
  previousData: Data | undefined,
  previousQuery: { readonly queryKey: QueryKey } | undefined
) => Data | undefined;

/**
 * A `placeholderData` that keeps the last result while the next one loads.
 * Unlike `keepPreviousData`, it never keeps another account's result.
 */
export function usePreviousData(): PreviousDataSelector {
  const { accountId } = useSession();
  return useCallback<PreviousDataSelector>(
    (previousData, previousQuery) =>
      previousQuery && isAccountQuery(previousQuery, accountId)
        ? previousData
        : undefined,
    [accountId]
  );
}
