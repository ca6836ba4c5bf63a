import { useRailroad } from '../data/use-railroads';
import { strings } from '../strings';

/** "All railroads", "NS" or "3 railroads". */
export function useRailroadFilterLabel(railroadIds: readonly number[]): string {
  const firstRailroad = useRailroad(railroadIds[0]);
  if (railroadIds.length > 1) return strings.railroadCount(railroadIds.length);
  return firstRailroad?.reportingMark ?? strings.allRailroads;
}
