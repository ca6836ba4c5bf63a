// Generated from server/openapi.json by `npm run generate:api`.
export const ENDPOINTS = {
  "getHealth": {
    "method": "get",
    "path": "/health"
  },
  "listRailroads": {
    "method": "get",
    "path": "/railroads"
  },
  "listRailcams": {
    "method": "get",
    "path": "/railcams"
  }
} as const;
