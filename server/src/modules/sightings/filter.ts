import { subHours } from 'date-fns';
import { and, between, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { sightings } from '../../db/schema/sightings.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNumberParameterSchema } from '../../http/schemas.ts';
import type { Viewer } from '../../http/sessions.ts';
import {
  type Bounds,
  getBoundsAround,
  type Position,
  selectDistanceMi,
} from '../geography/distance.ts';
import { boundsQuerySchema } from '../geography/schemas.ts';
import {
  matchesRailroadFilter,
  resolveRailroadFilter,
} from '../railroads/filter.ts';
import { railroadFilterSchema } from '../railroads/schemas.ts';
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
  ...boundsQuerySchema.partial().shape,
});

export type SightingFilter = z.infer<typeof sightingFilterSchema>;

/**
 * A filter for one viewer at one time. A null `railroadIds` or `radiusMi`
 * filters nothing, and a null `viewerId` is a guest.
 */
export interface ResolvedFilter extends Bounds {
  readonly viewerId: string | null;
  readonly since: Date;
  readonly railroadIds: readonly number[] | null;
  readonly homeLat: number;
  readonly homeLng: number;
  readonly radiusMi: number | null;
}

/** The values of a filter, or their placeholders in a prepared statement. */
export type FilterOperands = {
  readonly [Name in keyof ResolvedFilter]: ResolvedFilter[Name] | Placeholder;
};

const WORLD_BOUNDS: Bounds = { west: -180, south: -90, east: 180, north: 90 };

function requireHome(viewer: Viewer | null): Position {
  if (viewer && viewer.homeLat !== null && viewer.homeLng !== null) {
    return { lat: viewer.homeLat, lng: viewer.homeLng };
  }
  throw sightingErrors.create(
    'home_required',
    'distanceMi requires a viewer with a home location'
  );
}

function intersectBounds(filter: SightingFilter, area: Bounds): Bounds {
  const { west, south, east, north } = { ...WORLD_BOUNDS, ...filter };
  return {
    // Bounds with `west > east` cross the antimeridian. The service area lies
    // in their eastern part.
    west: west > east ? area.west : Math.max(west, area.west),
    south: Math.max(south, area.south),
    east: Math.min(east, area.east),
    north: Math.min(north, area.north),
  };
}

/** @throws HttpError `home_required` when `distanceMi` has no home to start at. */
export async function resolveSightingFilter(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  viewer: Viewer | null,
  filter: SightingFilter
): Promise<ResolvedFilter> {
  const { windowHours, distanceMi: radiusMi = null } = filter;
  const home = radiusMi ? requireHome(viewer) : { lat: 0, lng: 0 };
  const area = radiusMi ? getBoundsAround(home, radiusMi) : WORLD_BOUNDS;
  return {
    ...intersectBounds(filter, area),
    viewerId: viewer?.id ?? null,
    since: windowHours ? subHours(clock.now(), windowHours) : new Date(0),
    railroadIds: await resolveRailroadFilter(database, filter.railroadId),
    homeLat: home.lat,
    homeLng: home.lng,
    radiusMi,
  };
}

/** The condition that a sighting passes `filter` and that the viewer may see it. */
export function matchesSightingFilter(filter: FilterOperands): SQL | undefined {
  const home = { lat: filter.homeLat, lng: filter.homeLng };
  return and(
    isSightingVisible(filter.viewerId),
    // The planner takes a closed range to be narrow, and so reuses one plan for
    // a prepared statement instead of planning each request.
    between(sightings.observedAt, filter.since, sql`'infinity'`),
    between(sightings.lat, filter.south, filter.north),
    between(sightings.lng, filter.west, filter.east),
    matchesRailroadFilter(sightings.railroadId, filter.railroadIds),
    sql`(${filter.radiusMi}::float8 is null or ${selectDistanceMi(home, sightings)} <= ${filter.radiusMi})`
  );
}
