import { useRailroad } from '../data/use-railroads';
import { strings } from '../strings';

/** "All railroads", "NS" or "3 railroads". */
export function useRailroadFilterLabel(railroadIds: readonly number[]): string {
  const firstRailroad = useRailroad(railroadIds[0]);
  if (railroadIds.length === 0) return strings.allRailroads;
  return railroadIds.length === 1 && firstRailroad
    ? firstRailroad.reportingMark
    : strings.railroadCount(railroadIds.length);
}
