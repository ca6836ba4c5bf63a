// Generated from server/openapi.json by `npm run generate:api`.
export const ENDPOINTS = {
  "getHealth": {
    "method": "get",
    "path": "/health"
  },
  "sendEmailCode": {
    "method": "post",
    "path": "/auth/email-code"
  },
  "verifyEmailCode": {
    "method": "post",
    "path": "/auth/verify"
  },
  "listSignInProviders": {
    "method": "get",
    "path": "/auth/providers"
  },
  "verifySocialCredential": {
    "method": "post",
    "path": "/auth/social"
  },
  "endSession": {
    "method": "delete",
    "path": "/auth/session"
  },
  "getCurrentUser": {
    "method": "get",
    "path": "/me"
  },
  "updateCurrentUser": {
    "method": "patch",
    "path": "/me"
  },
  "listRailroads": {
    "method": "get",
    "path": "/railroads"
  },
  "listRailcams": {
    "method": "get",
    "path": "/railcams"
  },
  "getLocality": {
    "method": "get",
    "path": "/locality"
  },
  "searchTowns": {
    "method": "get",
    "path": "/towns"
  },
  "listTracks": {
    "method": "get",
    "path": "/tracks"
  },
  "listSightings": {
    "method": "get",
    "path": "/sightings"
  },
  "listSightingChanges": {
    "method": "get",
    "path": "/sightings/changes"
  },
  "getSighting": {
    "method": "get",
    "path": "/sightings/{id}"
  },
  "uploadPhoto": {
    "method": "post",
    "path": "/photos"
  },
  "getPhoto": {
    "method": "get",
    "path": "/photos/{storageKey}"
  },
  "followUser": {
    "method": "post",
    "path": "/follows"
  },
  "unfollowUser": {
    "method": "delete",
    "path": "/follows"
  },
  "removeFollower": {
    "method": "delete",
    "path": "/followers/{id}"
  },
  "listFollowers": {
    "method": "get",
    "path": "/users/{id}/followers"
  },
  "listFollowing": {
    "method": "get",
    "path": "/users/{id}/following"
  },
  "blockUser": {
    "method": "post",
    "path": "/blocks"
  },
  "listBlockedUsers": {
    "method": "get",
    "path": "/blocks"
  },
  "unblockUser": {
    "method": "delete",
    "path": "/blocks/{id}"
  },
  "searchUsers": {
    "method": "get",
    "path": "/users"
  },
  "getProfile": {
    "method": "get",
    "path": "/users/{id}"
  },
  "getLogbookSummary": {
    "method": "get",
    "path": "/logbook"
  },
  "listLogbookUnits": {
    "method": "get",
    "path": "/logbook/units"
  },
  "exportLogbook": {
    "method": "get",
    "path": "/logbook/export"
  },
  "listBadges": {
    "method": "get",
    "path": "/badges"
  },
  "markBadgeSeen": {
    "method": "post",
    "path": "/badges/{code}/seen"
  }
} as const;
