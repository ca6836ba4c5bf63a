import type { Direction } from './sighting';

/** Degrees clockwise from north. */
export const DIRECTION_BEARINGS = {
  N: 0,
  NE: 45,
  E: 90,
  SE: 135,
  S: 180,
  SW: 225,
  W: 270,
  NW: 315,
  unknown: null,
} as const satisfies Record<Direction, number | null>;
