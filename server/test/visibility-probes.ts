import type { Response } from 'supertest';

import type { SightingRow } from '../src/db/schema/sightings.ts';
import { TEST_START_TIME } from './fake-clock.ts';
import { RAILROADS } from './railroads.ts';

/** The locality of the one sighting in the database. */
export const PROBED_LOCALITY = 'Deshler, OH';

interface Probe {
  isMemberOnly?: boolean;
  getPath: (content: { sighting: SightingRow; storageKey: string }) => string;
  isRevealed: (response: Response) => boolean;
}

const hasItems = ({ body }: Response) => body.items.length > 0;
const hasLocality = ({ text }: Response) => text.includes(PROBED_LOCALITY);
const isSuccess = ({ status }: Response) => status === 200;

/**
 * The reads that can reveal another user's sighting. `isRevealed` tells from a
 * response whether it did. `isMemberOnly` marks a read that refuses a guest.
 */
export const SHARED_CONTENT_PROBES: Record<string, Probe> = {
  listPins: {
    getPath: () => '/map/pins?windowHours=24',
    isRevealed: ({ body }) => body.pins.id.length > 0,
  },
  listSightings: { getPath: () => '/sightings', isRevealed: hasItems },
  'listSightings by id': {
    getPath: ({ sighting }) => `/sightings?ids=${sighting.id}`,
    isRevealed: hasItems,
  },
  'listSightings by user': {
    getPath: ({ sighting }) => `/sightings?userId=${sighting.userId}`,
    isRevealed: hasItems,
  },
  'listSightings by locomotive': {
    getPath: () =>
      `/sightings?locomotiveRailroadId=${RAILROADS.NS.id}&locomotiveNumber=8099`,
    isRevealed: hasItems,
  },
  'listSightings by symbol': {
    getPath: ({ sighting }) =>
      `/sightings?trainSymbolId=${sighting.trainSymbolId}`,
    isRevealed: hasItems,
  },
  listSightingChanges: {
    getPath: () => `/sightings/changes?since=${TEST_START_TIME.toISOString()}`,
    isRevealed: hasLocality,
  },
  getSighting: {
    getPath: ({ sighting }) => `/sightings/${sighting.id}`,
    isRevealed: isSuccess,
  },
  getPhoto: {
    getPath: ({ storageKey }) => `/photos/${storageKey}`,
    isRevealed: isSuccess,
  },
  'getPhoto thumbnail': {
    getPath: ({ storageKey }) => `/photos/${storageKey}?size=thumbnail`,
    isRevealed: isSuccess,
  },
  listGalleryPhotos: { getPath: () => '/gallery', isRevealed: hasItems },
  getProfile: {
    getPath: ({ sighting }) => `/users/${sighting.userId}`,
    isRevealed: ({ body }) => body.sightingCount > 0,
  },
  searchUsers: { getPath: () => '/users', isRevealed: hasItems },
  listHeritageUnits: {
    getPath: () => '/roster/heritage-units',
    isRevealed: hasLocality,
  },
  listWatches: {
    isMemberOnly: true,
    getPath: () => '/watchlist',
    isRevealed: hasLocality,
  },
  listAlerts: {
    isMemberOnly: true,
    getPath: () => '/alerts',
    isRevealed: hasItems,
  },
  countUnreadAlerts: {
    isMemberOnly: true,
    getPath: () => '/alerts/unread-count',
    isRevealed: ({ body }) => body.unreadCount > 0,
  },
};

/** The reads that count or list only the viewer's own sightings. */
export const OWN_CONTENT_PROBES: Record<string, Probe> = {
  getLocomotive: {
    getPath: () => `/roster/locomotives/${RAILROADS.NS.id}/8099`,
    isRevealed: ({ body }) => body.viewerSightingCount > 0,
  },
  getLogbookSummary: {
    getPath: () => '/logbook',
    isRevealed: ({ body }) => body.unitCount > 0,
  },
  listLogbookUnits: { getPath: () => '/logbook/units', isRevealed: hasItems },
  exportLogbook: { getPath: () => '/logbook/export', isRevealed: hasLocality },
  listBadges: {
    getPath: () => '/badges',
    isRevealed: ({ body }) =>
      body.items.some((badge: { progress: number }) => badge.progress > 0),
  },
  listGiveaways: {
    getPath: () => '/giveaways',
    isRevealed: ({ body }) => body.items[0].viewerSightingCount > 0,
  },
};

/** The reads, besides those for moderators, that never touch a sighting. */
export const UNRELATED_READS = [
  'getHealth',
  'listSignInProviders',
  'getCurrentUser',
  'listRailroads',
  'listRailcams',
  'getLocality',
  'searchTowns',
  'listTracks',
  'searchLocomotives',
  'searchTrainSymbols',
  'getTrainSymbol',
  'listOpenProposals',
  'listOwnProposals',
  'listFollowers',
  'listFollowing',
  'listBlockedUsers',
  'getThread',
  'listMessages',
];
