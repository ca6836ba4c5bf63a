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
  "requestAccountDeletion": {
    "method": "post",
    "path": "/account/deletion"
  },
  "cancelAccountDeletion": {
    "method": "delete",
    "path": "/account/deletion"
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
  "listPins": {
    "method": "get",
    "path": "/map/pins"
  },
  "listSightings": {
    "method": "get",
    "path": "/sightings"
  },
  "createSighting": {
    "method": "post",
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
  "updateSighting": {
    "method": "patch",
    "path": "/sightings/{id}"
  },
  "deleteSighting": {
    "method": "delete",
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
  "searchLocomotives": {
    "method": "get",
    "path": "/roster/locomotives"
  },
  "getLocomotive": {
    "method": "get",
    "path": "/roster/locomotives/{railroadId}/{number}"
  },
  "listHeritageUnits": {
    "method": "get",
    "path": "/roster/heritage-units"
  },
  "searchTrainSymbols": {
    "method": "get",
    "path": "/roster/symbols"
  },
  "getTrainSymbol": {
    "method": "get",
    "path": "/roster/symbols/{id}"
  },
  "listOpenProposals": {
    "method": "get",
    "path": "/proposals"
  },
  "createProposal": {
    "method": "post",
    "path": "/proposals"
  },
  "listOwnProposals": {
    "method": "get",
    "path": "/proposals/mine"
  },
  "castVote": {
    "method": "post",
    "path": "/proposals/{id}/vote"
  },
  "listQueuedProposals": {
    "method": "get",
    "path": "/moderation/proposals"
  },
  "approveProposal": {
    "method": "post",
    "path": "/moderation/proposals/{id}/approve"
  },
  "rejectProposal": {
    "method": "post",
    "path": "/moderation/proposals/{id}/reject"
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
  "listGalleryPhotos": {
    "method": "get",
    "path": "/gallery"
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
  },
  "listGiveaways": {
    "method": "get",
    "path": "/giveaways"
  },
  "enterGiveaway": {
    "method": "post",
    "path": "/giveaways/{id}/enter"
  },
  "listManagedGiveaways": {
    "method": "get",
    "path": "/moderation/giveaways"
  },
  "createGiveaway": {
    "method": "post",
    "path": "/moderation/giveaways"
  },
  "getManagedGiveaway": {
    "method": "get",
    "path": "/moderation/giveaways/{id}"
  },
  "updateGiveaway": {
    "method": "put",
    "path": "/moderation/giveaways/{id}"
  },
  "deleteGiveaway": {
    "method": "delete",
    "path": "/moderation/giveaways/{id}"
  },
  "openGiveaway": {
    "method": "post",
    "path": "/moderation/giveaways/{id}/open"
  },
  "drawGiveaway": {
    "method": "post",
    "path": "/moderation/giveaways/{id}/draw"
  },
  "listAlerts": {
    "method": "get",
    "path": "/alerts"
  },
  "countUnreadAlerts": {
    "method": "get",
    "path": "/alerts/unread-count"
  },
  "markAlertsRead": {
    "method": "post",
    "path": "/alerts/read"
  },
  "registerDeviceToken": {
    "method": "post",
    "path": "/device-tokens"
  },
  "listWatches": {
    "method": "get",
    "path": "/watchlist"
  },
  "watchLocomotive": {
    "method": "put",
    "path": "/watchlist/{railroadId}/{number}"
  },
  "unwatchLocomotive": {
    "method": "delete",
    "path": "/watchlist/{railroadId}/{number}"
  },
  "listInboxThreads": {
    "method": "get",
    "path": "/moderation/threads"
  },
  "getThread": {
    "method": "get",
    "path": "/threads/{userId}"
  },
  "listMessages": {
    "method": "get",
    "path": "/threads/{userId}/messages"
  },
  "sendMessage": {
    "method": "post",
    "path": "/threads/{userId}/messages"
  },
  "markMessagesRead": {
    "method": "post",
    "path": "/threads/{userId}/read"
  },
  "createReport": {
    "method": "post",
    "path": "/reports"
  },
  "listOpenReports": {
    "method": "get",
    "path": "/moderation/reports"
  },
  "dismissReport": {
    "method": "post",
    "path": "/moderation/reports/{id}/dismiss"
  },
  "listHiddenSightings": {
    "method": "get",
    "path": "/moderation/hidden-sightings"
  },
  "hideSighting": {
    "method": "post",
    "path": "/moderation/sightings/{id}/hide"
  },
  "restoreSighting": {
    "method": "post",
    "path": "/moderation/sightings/{id}/restore"
  },
  "listSuspendedUsers": {
    "method": "get",
    "path": "/moderation/suspended-users"
  },
  "suspendUser": {
    "method": "post",
    "path": "/moderation/users/{id}/suspend"
  },
  "reinstateUser": {
    "method": "post",
    "path": "/moderation/users/{id}/reinstate"
  },
  "getModerationCounts": {
    "method": "get",
    "path": "/moderation/counts"
  },
  "listModerationLog": {
    "method": "get",
    "path": "/moderation/log"
  }
} as const;
