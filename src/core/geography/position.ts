import { distance } from '@turf/distance';

export interface Position {
  readonly lat: number;
  readonly lng: number;
}

export interface Bounds {
  readonly west: number;
  readonly south: number;
  readonly east: number;
  readonly north: number;
}

/** The great-circle distance. */
export function getDistanceMi(from: Position, to: Position): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'miles' });
}

export function containsPosition(
  { west, south, east, north }: Bounds,
  { lat, lng }: Position
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
