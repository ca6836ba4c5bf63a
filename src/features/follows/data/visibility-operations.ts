import type { OperationId } from '@/core/api/types';

/** The reads whose result a follow or a block can change. */
export const VISIBILITY_OPERATIONS: readonly OperationId[] = [
  'countUnreadAlerts',
  'getProfile',
  'getSighting',
  'listAlerts',
  'listBlockedUsers',
  'listFollowers',
  'listFollowing',
  'listGalleryPhotos',
  'listGiveaways',
  'listHeritageUnits',
  'listOpenProposals',
  'listPins',
  'listSightings',
  'listWatches',
  'searchUsers',
];

/** The server also reports the viewer's suspension as a visibility change. */
export const VISIBILITY_EVENT_OPERATIONS: readonly OperationId[] = [
  ...VISIBILITY_OPERATIONS,
  'getCurrentUser',
];

/**
 * The reads to invalidate after a decision on a report. The moderation counts
 * and log change too, but refetch when their screen regains focus.
 */
export const MODERATION_OPERATIONS: readonly OperationId[] = [
  ...VISIBILITY_OPERATIONS,
  'listOpenReports',
  'listHiddenSightings',
  'listSuspendedUsers',
  'listInboxThreads',
  'getThread',
];
