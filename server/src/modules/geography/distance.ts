import { distance } from '@turf/distance';
import {
  degreesToRadians,
  lengthToDegrees,
  radiansToLength,
} from '@turf/helpers';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

export interface Position {
  readonly lat: number;
  readonly lng: number;
}

/** GeoJSON order: longitude first. */
export type Coordinates = [lng: number, lat: number];

export interface Bounds {
  readonly west: number;
  readonly south: number;
  readonly east: number;
  readonly north: number;
}

/** A position as values, or as columns of the enclosing query. */
export interface PositionOperand {
  readonly lat: number | SQLWrapper;
  readonly lng: number | SQLWrapper;
}

const EARTH_RADIUS_MI = radiansToLength(1, 'miles');

export function toCoordinates({ lat, lng }: Position): Coordinates {
  return [lng, lat];
}

/** The great-circle distance. */
export function getDistanceMi(from: Position, to: Position): number {
  return distance(toCoordinates(from), toCoordinates(to), { units: 'miles' });
}

/** The SQL expression for {@link getDistanceMi}. */
export function selectDistanceMi(
  from: PositionOperand,
  to: PositionOperand
): SQL {
  return sql`(${2 * EARTH_RADIUS_MI}::float8 * asin(least(1, sqrt(
    sind((${to.lat}::float8 - ${from.lat}::float8) / 2) ^ 2
    + cosd(${from.lat}) * cosd(${to.lat})
      * sind((${to.lng}::float8 - ${from.lng}::float8) / 2) ^ 2
  ))))`;
}

/** Bounds that contain the circle, for an index scan before `selectDistanceMi`. */
export function getBoundsAround(center: Position, radiusMi: number): Bounds {
  const latRadius = lengthToDegrees(radiusMi, 'miles');
  const polewardLat = Math.min(Math.abs(center.lat) + latRadius, 89);
  const lngRadius = latRadius / Math.cos(degreesToRadians(polewardLat));
  return {
    west: center.lng - lngRadius,
    south: center.lat - latRadius,
    east: center.lng + lngRadius,
    north: center.lat + latRadius,
  };
}
