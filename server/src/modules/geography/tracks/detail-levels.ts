import { GEOGRAPHY_LIMITS } from '../limits.ts';

export interface DetailLevel {
  /** The level serves zooms from this one up to the next level's. */
  readonly minZoom: number;
  /** About half a point on screen at the level's largest zoom. */
  readonly toleranceDegrees: number;
  readonly hasIndustrialTrack: boolean;
}

export const DETAIL_LEVELS: readonly DetailLevel[] = [
  { minZoom: 0, toleranceDegrees: 0.03, hasIndustrialTrack: false },
  { minZoom: 5, toleranceDegrees: 0.008, hasIndustrialTrack: false },
  { minZoom: 7, toleranceDegrees: 0.002, hasIndustrialTrack: false },
  { minZoom: 9, toleranceDegrees: 0.0005, hasIndustrialTrack: true },
  { minZoom: 11, toleranceDegrees: 0.0001, hasIndustrialTrack: true },
  {
    minZoom: GEOGRAPHY_LIMITS.maxTrackZoom,
    toleranceDegrees: 0.00001,
    hasIndustrialTrack: true,
  },
];

export function getLevelMinZoom(zoom: number): number {
  return DETAIL_LEVELS.findLast((level) => level.minZoom <= zoom)?.minZoom ?? 0;
}
