import { randomUUID } from 'node:crypto';

import { FOSTORIA } from '../factories.ts';
import { TEST_START_TIME } from '../fake-clock.ts';
import { createSightingBody } from '../sightings.ts';
import { JPEG, UNIT, VALID_ID_TOKEN } from './fixtures.ts';

const NOW = TEST_START_TIME.toISOString();
const GIVEAWAY = {
  title: 'Calendar',
  description: 'A steam calendar.',
  rules: 'One entry each.',
  startsAt: NOW,
  endsAt: '2027-02-01T00:00:00Z',
  minSightings: 0,
};

/** Path, query and body fields in one object. Empty when none is required. */
export function getValidInput(operationId: string, { ids, email, code }) {
  const sighting = { id: ids.sightingId };
  const user = { id: ids.userId };
  const thread = { userId: ids.userId };
  const thirdParty = { id: ids.thirdPartyId };
  const draft = { id: ids.draftGiveawayId };

  const inputs = {
    sendEmailCode: { email },
    verifyEmailCode: { email, code },
    verifySocialCredential: { provider: 'google', idToken: VALID_ID_TOKEN },
    updateCurrentUser: { bio: 'Trackside in Ohio.' },

    getLocality: FOSTORIA,
    searchTowns: { q: 'Fostoria' },
    listTracks: { zoom: 0, west: -84, south: 41, east: -83, north: 42 },
    listPins: { windowHours: 24 },

    createSighting: createSightingBody(),
    getSighting: sighting,
    updateSighting: { ...sighting, note: 'Slow order.' },
    deleteSighting: sighting,
    uploadPhoto: { file: JPEG },
    getPhoto: { storageKey: ids.uploadKey },

    getLocomotive: UNIT,
    getTrainSymbol: { id: ids.symbolId },
    createProposal: {
      targetType: 'locomotive',
      targetId: ids.locomotiveId,
      changes: { builder: randomUUID() },
      reason: 'Read it on the cab side.',
    },
    castVote: { id: ids.openProposalId, value: 1 },
    approveProposal: { id: ids.queuedProposalId },
    rejectProposal: { id: ids.queuedProposalId },

    followUser: { followeeId: thirdParty.id },
    unfollowUser: { followeeId: thirdParty.id },
    removeFollower: thirdParty,
    listFollowers: user,
    listFollowing: user,
    blockUser: { blockedId: thirdParty.id },
    unblockUser: thirdParty,
    getProfile: user,
    markBadgeSeen: { code: 'first_sighting' },

    enterGiveaway: { id: ids.openGiveawayId },
    createGiveaway: GIVEAWAY,
    getManagedGiveaway: draft,
    updateGiveaway: { ...draft, ...GIVEAWAY },
    deleteGiveaway: draft,
    openGiveaway: draft,
    drawGiveaway: { id: ids.endedGiveawayId },

    markAlertsRead: { createdUntil: NOW },
    registerDeviceToken: { token: 'device', platform: 'ios' },
    watchLocomotive: UNIT,
    unwatchLocomotive: UNIT,

    getThread: thread,
    listMessages: thread,
    sendMessage: { ...thread, id: randomUUID(), text: 'Hello' },
    markMessagesRead: { ...thread, until: NOW },

    createReport: { userId: thirdParty.id, reason: 'Spam' },
    dismissReport: { id: ids.reportId },
    hideSighting: sighting,
    restoreSighting: sighting,
    suspendUser: thirdParty,
    reinstateUser: thirdParty,
  };
  return inputs[operationId] ?? {};
}
