import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '@/core/api/api-provider';
import { createQueryKey } from '@/core/api/query-keys';
import type { Input } from '@/core/api/types';
import { usePreviousData } from '@/core/api/use-previous-data';
import { useSession } from '@/core/session/session-context';
import {
  useRecordChanges,
  useSightingChanges,
} from '@/features/sightings/data/sighting-changes';

import { mergePinChanges, parsePinColumns, type Pin } from '../domain/pins';

/**
 * Catch-up keeps pins current. This only recovers from a failed reload, and
 * each live change restarts the interval.
 */
const RELOAD_INTERVAL_MS = 10 * 60 * 1000;

export interface PinSet {
  readonly pins: readonly Pin[];
  readonly isTruncated: boolean;
}

/** Loads pins, and merges each live change into the cached response. */
export function usePinSet(
  query: Input<'listPins'>['query'],
  enabled: boolean
): UseQueryResult<PinSet> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { accountId } = useSession();
  const queryKey = createQueryKey('listPins', accountId, 'single', { query });
  const recordChanges = useRecordChanges();

  useSightingChanges((changes) => {
    const cachedQuery = queryClient.getQueryCache().find({ queryKey });
    const error = cachedQuery?.state.error;
    queryClient.setQueryData<PinSet>(
      queryKey,
      (data) => data && { ...data, pins: mergePinChanges(data.pins, changes) }
    );
    // `setQueryData` clears the error of a failed reload, but `pins` is still stale.
    if (error) cachedQuery.setState({ status: 'error', error });
  });

  return useQuery({
    queryKey,
    async queryFn({ signal }): Promise<PinSet> {
      const [{ pins, isTruncated }, liveChanges] = await recordChanges(
        api.call('listPins', { query }, { signal })
      );
      return {
        pins: mergePinChanges(parsePinColumns(pins), liveChanges),
        isTruncated,
      };
    },
    enabled,
    staleTime: 0,
    refetchInterval: RELOAD_INTERVAL_MS,
    // Structural sharing compares by index, so a new first pin would copy all others.
    structuralSharing: false,
    placeholderData: usePreviousData(),
  });
}
