import { ROSTER_LIMITS } from '../roster/limits.ts';

export const SIGHTING_LIMITS = {
  maxLocomotiveCount: 10,
  maxLocomotiveNumberLength: ROSTER_LIMITS.maxNumberLength,
  maxSymbolLength: 30,
  maxRailcamNameLength: 80,
  maxNoteLength: 500,
  maxPhotoCount: 4,
  maxAgeDays: 7,
  maxClockSkewMinutes: 5,
  maxWindowHours: 7 * 24,
  maxDistanceMi: 100,
  maxListedIdCount: 200,
};
