import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/core/api/api-provider';
import { createQueryKey } from '@/core/api/query-keys';
import type { Input } from '@/core/api/types';
import { usePreviousData } from '@/core/api/use-previous-data';
import { useSession } from '@/core/session/session-context';
import { useSightingChanges } from '@/features/sightings/data/sighting-changes';
import type { SightingChange } from '@/features/sightings/domain/sighting';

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
  // One per request in flight, whose response may predate these changes.
  const [changeBuffers] = useState(() => new Set<SightingChange[]>());

  useSightingChanges((changes) => {
    for (const buffer of changeBuffers) buffer.push(...changes);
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
      const buffer: SightingChange[] = [];
      changeBuffers.add(buffer);
      const { pins, isTruncated } = await api
        .call('listPins', { query }, { signal })
        .finally(() => changeBuffers.delete(buffer));
      return {
        pins: mergePinChanges(parsePinColumns(pins), buffer),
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
