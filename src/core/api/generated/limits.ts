// Generated from server/openapi.json by `npm run generate:api`.
export const LIMITS = {
  "auth": {
    "maxEmailLength": 254,
    "codeLength": 6,
    "codeLifetimeMinutes": 10,
    "maxAttemptCount": 5
  },
  "accounts": {
    "minHandleLength": 3,
    "maxHandleLength": 20,
    "handlePattern": "^[A-Za-z0-9_]*$",
    "maxBioLength": 160,
    "minAlertRadiusMi": 10,
    "maxAlertRadiusMi": 100,
    "deletionDelayDays": 14
  },
  "geography": {
    "serviceArea": [
      {
        "west": -125,
        "south": 24.3,
        "east": -66.8,
        "north": 49.5
      },
      {
        "west": -180,
        "south": 51,
        "east": -129.9,
        "north": 71.5
      },
      {
        "west": -160.6,
        "south": 18.8,
        "east": -154.7,
        "north": 22.4
      }
    ],
    "maxTownQueryLength": 100,
    "maxTrackLineCount": 500,
    "maxTrackZoom": 13,
    "maxTrackTileSpan": 16
  },
  "map": {
    "maxPinCount": 25000
  },
  "sightings": {
    "maxLocomotiveCount": 10,
    "maxLocomotiveNumberLength": 6,
    "maxSymbolLength": 30,
    "maxRailcamNameLength": 80,
    "maxNoteLength": 500,
    "maxPhotoCount": 4,
    "maxAgeDays": 7,
    "maxClockSkewMinutes": 5,
    "maxWindowHours": 168,
    "maxDistanceMi": 100,
    "maxListedIdCount": 200
  },
  "photos": {
    "maxLongSidePx": 2048,
    "maxBytes": 1500000,
    "jpegQualityPercent": 80,
    "thumbnailShortSidePx": 400,
    "maxUploadBytes": 5000000,
    "maxUploadPixelCount": 25000000,
    "unattachedRetentionHours": 24
  },
  "roster": {
    "maxQueryLength": 100,
    "maxNumberLength": 6,
    "maxCodeLength": 12,
    "maxFieldLength": 80,
    "minBuildYear": 1825,
    "maxBuildYear": 2100,
    "heritageWindowDays": 7
  },
  "proposals": {
    "minReasonLength": 10,
    "maxReasonLength": 300,
    "queueScore": 5,
    "rejectScore": -3,
    "lifetimeDays": 14
  },
  "profiles": {
    "maxSearchLength": 100
  },
  "giveaways": {
    "maxTitleLength": 60,
    "maxDescriptionLength": 500,
    "maxRulesLength": 4000,
    "maxRequiredSightings": 1000
  },
  "alerts": {
    "maxNearbyAlertsPerHour": 6,
    "retentionDays": 30
  },
  "watchlist": {
    "maxWatchCount": 200
  },
  "messages": {
    "maxTextLength": 2000
  },
  "moderation": {
    "maxReasonLength": 500
  }
} as const;
