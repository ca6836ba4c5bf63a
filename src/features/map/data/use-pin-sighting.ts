import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createQueryKey } from '@/core/api/query-keys';
import { useSession } from '@/core/session/session-context';
import type { Sighting } from '@/features/sightings/domain/sighting';

import type { SightingLoader } from './sighting-loader';

/** Live changes update the cached sighting, so it rarely needs a reload. */
const STALE_TIME_MS = 30 * 60 * 1000;

/**
 * Shares the detail screen's cache entry, so that a listed sighting opens at
 * once, and offline too.
 */
export function usePinSighting(
  id: string,
  loadSighting: SightingLoader
): UseQueryResult<Sighting> {
  const { accountId } = useSession();
  return useQuery({
    queryKey: createQueryKey('getSighting', accountId, 'single', {
      path: { id },
    }),
    queryFn: () => loadSighting(id),
    staleTime: STALE_TIME_MS,
  });
}
