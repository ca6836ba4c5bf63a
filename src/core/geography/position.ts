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

export function getBounds(positions: readonly Position[]): Bounds {
  return positions.reduce(
    ({ west, south, east, north }, { lat, lng }) => ({
      west: Math.min(west, lng),
      south: Math.min(south, lat),
      east: Math.max(east, lng),
      north: Math.max(north, lat),
    }),
    { west: 180, south: 90, east: -180, north: -90 }
  );
}

export function containsPosition(
  { west, south, east, north }: Bounds,
  { lat, lng }: Position
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
