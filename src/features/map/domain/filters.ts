import { subHours } from 'date-fns';

import { LIMITS } from '@/core/api/generated/limits';
import { getDistanceMi, type Position } from '@/core/geography/position';
import {
  includeSubsidiaries,
  type Railroad,
} from '@/features/railroads/domain/railroad';

import type { Pin } from './pins';

export const WINDOW_HOURS_OPTIONS = [1, 6, 24, LIMITS.sightings.maxWindowHours];
export const DISTANCE_MI_OPTIONS = [10, 25, 50, 100, null];

export interface MapFilters {
  readonly windowHours: number;
  /** Empty for all railroads. */
  readonly railroadIds: readonly number[];
  /** From home. Null for any distance. */
  readonly distanceMi: number | null;
}

export const DEFAULT_FILTERS: MapFilters = {
  windowHours: 24,
  railroadIds: [],
  distanceMi: null,
};

export const WIDEST_FILTERS: MapFilters = {
  ...DEFAULT_FILTERS,
  windowHours: LIMITS.sightings.maxWindowHours,
};

interface FilterContext {
  readonly now: Date;
  readonly home: Position | null;
  readonly railroads: readonly Railroad[];
}

/** Runs on the phone, so that it covers live pins and works offline. */
export function filterPins(
  pins: readonly Pin[],
  { windowHours, railroadIds, distanceMi }: MapFilters,
  { now, home, railroads }: FilterContext
): Pin[] {
  const windowStartMs = subHours(now, windowHours).getTime();
  const matchingIds = includeSubsidiaries(railroads, railroadIds);
  return pins.filter(
    (pin) =>
      pin.observedAtMs >= windowStartMs &&
      (matchingIds.size === 0 || matchingIds.has(pin.railroadId)) &&
      (!home || !distanceMi || getDistanceMi(home, pin) <= distanceMi)
  );
}
