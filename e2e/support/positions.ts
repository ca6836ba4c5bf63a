import type { Position } from '@/core/geography/position';

/** The demo railfan's home, where the demo sightings are densest. */
export const FOSTORIA: Position = { lat: 41.157, lng: -83.417 };

const MILES_PER_LATITUDE_DEGREE = 69.09;

export function getPositionNorthOf(
  { lat, lng }: Position,
  distanceMi: number
): Position {
  return { lat: lat + distanceMi / MILES_PER_LATITUDE_DEGREE, lng };
}
