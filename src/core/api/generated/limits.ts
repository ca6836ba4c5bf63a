// Generated from server/openapi.json by `npm run generate:api`.
export const LIMITS = {
  "accounts": {
    "minHandleLength": 3,
    "maxHandleLength": 20,
    "handlePattern": "^[A-Za-z0-9_]*$",
    "maxBioLength": 160,
    "minAlertRadiusMi": 10,
    "maxAlertRadiusMi": 100,
    "deletionDelayDays": 14
  }
} as const;
