import { LIMITS } from '../api/generated/limits';
import { containsPosition, type Position } from './position';

/** The lower 48, Alaska and Hawaii. */
export function isInServiceArea(position: Position): boolean {
  return LIMITS.geography.serviceArea.some((bounds) =>
    containsPosition(bounds, position)
  );
}
