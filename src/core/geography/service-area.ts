import { LIMITS } from '../api/generated/limits';
import type { Position } from './position';

/** The lower 48, Alaska and Hawaii. */
export function isInServiceArea({ lat, lng }: Position): boolean {
  return LIMITS.geography.serviceArea.some(
    ({ west, south, east, north }) =>
      lng >= west && lng <= east && lat >= south && lat <= north
  );
}
