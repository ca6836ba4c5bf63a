import type { Position } from '@/core/geography/position';

const MILES_PER_LATITUDE_DEGREE = 69.09;

export function getPositionNorthOf(
  { lat, lng }: Position,
  distanceMi: number
): Position {
  return { lat: lat + distanceMi / MILES_PER_LATITUDE_DEGREE, lng };
}
