import type { UseMutationResult } from '@tanstack/react-query';

import type { ApiError } from '@/core/api/api-error';
import { useApi } from '@/core/api/api-provider';
import { useAccountMutation } from '@/core/api/use-account-mutation';
import { useApiCache } from '@/core/api/use-api-cache';

import type { WatchedUnit } from '../domain/watch';

interface WatchChange {
  readonly unit: WatchedUnit;
  readonly isWatched: boolean;
}

/** Stays pending until the refetch ends, so `variables` is the optimistic state. */
export function useWatchMutation(
  onError: (error: ApiError) => void
): UseMutationResult<undefined, ApiError, WatchChange> {
  const api = useApi();
  const cache = useApiCache();
  return useAccountMutation({
    // One scope sends the changes in the order of the taps.
    scope: { id: 'watch' },
    mutationFn: ({ unit, isWatched }) =>
      api.call(isWatched ? 'watchLocomotive' : 'unwatchLocomotive', {
        path: unit,
      }),
    onSuccess: () => cache.invalidate(['listWatches']),
    onError,
  });
}
