import { zipObject } from 'es-toolkit';
import { expect, test } from 'vitest';

import { resetDatabase } from '../test-database.ts';
import { createFixtures, useApiTestServer } from './fixtures.ts';
import { OPERATIONS, sendRequest } from './openapi.ts';
import { getValidInput } from './valid-inputs.ts';

const OK = '2xx';

/** The columns of each row below. The user owns what the input refers to. */
const ROLES = ['guest', 'user', 'otherUser', 'suspendedUser', 'moderator'];
const EVERYONE = [OK, OK, OK, OK, OK];
const ACCOUNTS = [401, OK, OK, OK, OK];
const MEMBERS = [401, OK, OK, 403, OK];
const AUTHOR = [401, OK, 403, 403, 403];
const THREAD_PARTICIPANTS = [401, OK, 403, 403, OK];
const MODERATORS = [401, 403, 403, 403, OK];

const EXPECTED_STATUSES = {
  getHealth: EVERYONE,
  sendEmailCode: EVERYONE,
  verifyEmailCode: EVERYONE,
  listSignInProviders: EVERYONE,
  verifySocialCredential: EVERYONE,
  endSession: ACCOUNTS,
  getCurrentUser: ACCOUNTS,
  // The input changes the public bio.
  updateCurrentUser: [401, OK, OK, 403, OK],
  requestAccountDeletion: ACCOUNTS,
  cancelAccountDeletion: ACCOUNTS,
  listRailroads: EVERYONE,
  listRailcams: EVERYONE,
  getLocality: EVERYONE,
  searchTowns: EVERYONE,
  listTracks: EVERYONE,
  listPins: EVERYONE,
  listSightings: EVERYONE,
  createSighting: MEMBERS,
  listSightingChanges: EVERYONE,
  getSighting: EVERYONE,
  updateSighting: AUTHOR,
  deleteSighting: AUTHOR,
  uploadPhoto: MEMBERS,
  // The input is an upload that is not attached yet.
  getPhoto: [404, OK, 404, 404, 404],
  searchLocomotives: EVERYONE,
  getLocomotive: EVERYONE,
  listHeritageUnits: EVERYONE,
  searchTrainSymbols: EVERYONE,
  getTrainSymbol: EVERYONE,
  listOpenProposals: EVERYONE,
  createProposal: MEMBERS,
  listOwnProposals: MEMBERS,
  // The user is the proposer.
  castVote: [401, 403, OK, 403, OK],
  listQueuedProposals: MODERATORS,
  approveProposal: MODERATORS,
  rejectProposal: MODERATORS,
  followUser: MEMBERS,
  unfollowUser: MEMBERS,
  removeFollower: MEMBERS,
  listFollowers: EVERYONE,
  listFollowing: EVERYONE,
  blockUser: MEMBERS,
  listBlockedUsers: MEMBERS,
  unblockUser: MEMBERS,
  searchUsers: EVERYONE,
  getProfile: EVERYONE,
  listGalleryPhotos: EVERYONE,
  getLogbookSummary: MEMBERS,
  listLogbookUnits: MEMBERS,
  exportLogbook: MEMBERS,
  listBadges: MEMBERS,
  markBadgeSeen: MEMBERS,
  listGiveaways: EVERYONE,
  enterGiveaway: MEMBERS,
  listManagedGiveaways: MODERATORS,
  createGiveaway: MODERATORS,
  getManagedGiveaway: MODERATORS,
  updateGiveaway: MODERATORS,
  deleteGiveaway: MODERATORS,
  openGiveaway: MODERATORS,
  drawGiveaway: MODERATORS,
  listAlerts: MEMBERS,
  countUnreadAlerts: MEMBERS,
  markAlertsRead: MEMBERS,
  registerDeviceToken: MEMBERS,
  listWatches: MEMBERS,
  watchLocomotive: MEMBERS,
  unwatchLocomotive: MEMBERS,
  listInboxThreads: MODERATORS,
  getThread: THREAD_PARTICIPANTS,
  listMessages: THREAD_PARTICIPANTS,
  sendMessage: THREAD_PARTICIPANTS,
  markMessagesRead: THREAD_PARTICIPANTS,
  createReport: MEMBERS,
  listOpenReports: MODERATORS,
  dismissReport: MODERATORS,
  listHiddenSightings: MODERATORS,
  hideSighting: MODERATORS,
  restoreSighting: MODERATORS,
  listSuspendedUsers: MODERATORS,
  suspendUser: MODERATORS,
  reinstateUser: MODERATORS,
  getModerationCounts: MODERATORS,
  listModerationLog: MODERATORS,
};

const server = useApiTestServer();

test('the table lists every operation', () => {
  expect(Object.keys(EXPECTED_STATUSES).toSorted()).toEqual(
    OPERATIONS.map(({ operationId }) => operationId).toSorted()
  );
});

test.each(OPERATIONS)(
  '$operationId admits only its roles',
  async (operation) => {
    const { operationId, method } = operation;
    const statuses = {};
    let fixtures;
    for (const role of ROLES) {
      fixtures ??= await createFixtures(server);
      const response = await sendRequest(
        fixtures.callers[role].client,
        operation,
        getValidInput(operationId, fixtures)
      );
      statuses[role] = response.ok ? OK : response.status;
      if (response.ok && method !== 'get') {
        await resetDatabase(server.database);
        fixtures = undefined;
      }
    }

    expect(statuses).toEqual(zipObject(ROLES, EXPECTED_STATUSES[operationId]));
  }
);
