import { SERVICE_AREA } from './service-area.ts';

export const GEOGRAPHY_LIMITS = {
  serviceArea: Object.values(SERVICE_AREA),
  maxTownQueryLength: 100,
  maxTrackLineCount: 500,
  /** Track has its full detail from this zoom on. */
  maxTrackZoom: 13,
  /** The widest or highest track request, in 256 pt tiles of its zoom. */
  maxTrackTileSpan: 16,
};
