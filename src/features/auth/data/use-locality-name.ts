import { useApiQuery } from '@/core/api/use-api-query';
import type { Position } from '@/core/geography/position';

/** The nearest town, such as "Fostoria, OH", or null while it is unknown. */
export function useLocalityName(position: Position | null): string | null {
  const { data } = useApiQuery(
    'getLocality',
    { query: position ?? { lat: 0, lng: 0 } },
    { enabled: position !== null }
  );
  return data?.locality ?? null;
}
