import type { Schemas } from '@/core/api/types';
import { useApiQuery } from '@/core/api/use-api-query';
import type { Position } from '@/core/geography/position';

/** Undefined until loaded. Offline, only a cached `position` has a result. */
export function useLocality(
  position: Position | null
): Schemas['Locality'] | undefined {
  return useApiQuery(
    'getLocality',
    { query: position ?? { lat: 0, lng: 0 } },
    {
      enabled: position !== null,
      staleTime: Infinity,
      meta: { isMemoryOnly: true },
    }
  ).data;
}
