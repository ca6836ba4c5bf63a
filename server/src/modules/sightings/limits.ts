export const SIGHTING_LIMITS = {
  maxLocomotiveCount: 10,
  maxLocomotiveNumberLength: 6,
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
