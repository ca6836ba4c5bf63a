import { addMinutes, min, subHours } from 'date-fns';

import { commonErrors } from '../../http/errors.ts';
import type { Position } from '../geography/distance.ts';
import { isInServiceArea } from '../geography/service-area.ts';
import { sightingErrors } from './errors.ts';
import type { SightingFields } from './input-schemas.ts';
import { SIGHTING_LIMITS } from './limits.ts';

const HOURS_PER_DAY = 24;

export function exceedsMaxAge(observedAt: Date, now: Date): boolean {
  return observedAt < subHours(now, SIGHTING_LIMITS.maxAgeDays * HOURS_PER_DAY);
}

/** @returns The time to store: `now` for one that is ahead by clock skew. */
export function resolveObservedAt(observedAt: Date, now: Date): Date {
  const { maxAgeDays, maxClockSkewMinutes } = SIGHTING_LIMITS;
  if (observedAt > addMinutes(now, maxClockSkewMinutes)) {
    const message = 'observedAt is in the future';
    throw sightingErrors.create('observed_in_future', message, {
      observedAt: message,
    });
  }
  if (exceedsMaxAge(observedAt, now)) {
    const message = `observedAt is more than ${maxAgeDays} days ago`;
    throw sightingErrors.create('observed_too_long_ago', message, {
      observedAt: message,
    });
  }
  return min([observedAt, now]);
}

export function requireServiceArea(position: Position): void {
  if (isInServiceArea(position)) return;
  const message = 'lat and lng lie outside the United States';
  throw sightingErrors.create('outside_service_area', message, {
    lat: message,
    lng: message,
  });
}

/** @returns The name to store: null for a trackside sighting. */
export function resolveRailcamName({
  source,
  railcamName,
}: Pick<SightingFields, 'source' | 'railcamName'>): string | null {
  if (source === 'trackside') return null;
  if (railcamName) return railcamName;
  const message = 'railcamName is required when source is railcam';
  throw commonErrors.create('invalid_input', message, { railcamName: message });
}
