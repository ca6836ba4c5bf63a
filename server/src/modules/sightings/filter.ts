import { subHours } from 'date-fns';
import { and, between, gte, lte, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { sightings } from '../../db/schema/sightings.ts';
import {
  createNumberParameterSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas.ts';
import type { Viewer } from '../../http/sessions.ts';
import { distanceMi, getBoundsAround } from '../geography/distance.ts';
import { railroadFilterSchema } from '../railroads/schemas.ts';
import { matchesRailroadFilter } from '../railroads/service.ts';
import { sightingErrors } from './errors.ts';
import { SIGHTING_LIMITS } from './limits.ts';
import { isSightingVisible } from './visibility.ts';

/** The query parameters that the map and the sighting list share. */
export const sightingFilterSchema = z.object({
  windowHours: createNumberParameterSchema(
    z.int().min(1).max(SIGHTING_LIMITS.maxWindowHours)
  ).optional(),
  railroadId: railroadFilterSchema,
  /** From the viewer's home. */
  distanceMi: createNumberParameterSchema(
    z.int().min(1).max(SIGHTING_LIMITS.maxDistanceMi)
  ).optional(),
  west: createNumberParameterSchema(longitudeSchema).optional(),
  south: createNumberParameterSchema(latitudeSchema).optional(),
  east: createNumberParameterSchema(longitudeSchema).optional(),
  north: createNumberParameterSchema(latitudeSchema).optional(),
});

export type SightingFilter = z.infer<typeof sightingFilterSchema>;

type OptionalBounds = Pick<SightingFilter, 'west' | 'south' | 'east' | 'north'>;

function isWithinBounds(bounds: OptionalBounds): SQL | undefined {
  const { west = -180, south = -90, east = 180, north = 90 } = bounds;
  // Bounds with `west > east` cross the antimeridian. The service area lies in
  // their eastern part.
  const westernEdge = west > east ? -180 : west;
  return and(
    between(sightings.lat, south, north),
    between(sightings.lng, westernEdge, east)
  );
}

function isNearHome(viewer: Viewer | null, radiusMi: number): SQL | undefined {
  if (!viewer || viewer.homeLat === null || viewer.homeLng === null) {
    throw sightingErrors.create(
      'home_required',
      'distanceMi requires a viewer with a home location'
    );
  }
  const home = { lat: viewer.homeLat, lng: viewer.homeLng };
  return and(
    isWithinBounds(getBoundsAround(home, radiusMi)),
    lte(distanceMi(home, sightings), radiusMi)
  );
}

/**
 * The condition that a sighting passes `filter` and that the viewer may see it.
 *
 * @throws HttpError `home_required` when `distanceMi` has no home to start at.
 */
export function matchesSightingFilter(
  filter: SightingFilter,
  viewer: Viewer | null,
  now: Date
): SQL | undefined {
  const { windowHours, railroadId, distanceMi: radiusMi } = filter;
  return and(
    isSightingVisible(viewer?.id ?? null),
    isWithinBounds(filter),
    matchesRailroadFilter(sightings.railroadId, railroadId),
    windowHours
      ? gte(sightings.observedAt, subHours(now, windowHours))
      : undefined,
    radiusMi ? isNearHome(viewer, radiusMi) : undefined
  );
}
