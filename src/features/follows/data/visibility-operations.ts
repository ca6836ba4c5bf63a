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
