import { randomUUID } from 'node:crypto';

import { alerts } from '../../src/db/schema/alerts.ts';
import { photos } from '../../src/db/schema/photos.ts';
import { reports } from '../../src/db/schema/reports.ts';
import { watches } from '../../src/db/schema/watches.ts';
import { sendEmailCode } from '../../src/modules/auth/email-codes.ts';
import { storePhoto } from '../../src/modules/photos/store.ts';
import { createRecipient } from '../alerts.ts';
import {
  createBlock,
  createFollow,
  createModerator,
  createSighting,
  createUser,
} from '../factories.ts';
import { createGiveaway, createGiveawayEntry } from '../giveaways.ts';
import { postMessage } from '../messages.ts';
import { createImage } from '../photos.ts';
import { createProposal } from '../proposals.ts';
import { RAILROADS } from '../railroads.ts';
import { createLocomotive, createTrainSymbol } from '../roster.ts';
import { type TestServer, useTestServer } from '../test-server.ts';

export const UNIT = { railroadId: RAILROADS.NS.id, number: '8099' };
export const JPEG = await createImage(16, 16).jpeg().toBuffer();
export const VALID_ID_TOKEN = 'valid';

export function useApiTestServer() {
  const verifyCredential = async ({ idToken }) =>
    idToken === VALID_ID_TOKEN
      ? { subject: 'casey', email: null, refreshToken: null }
      : null;
  return useTestServer({
    identityProviders: [{ name: 'google', verify: verifyCredential }],
  });
}

async function createSightings(server: TestServer, user, thirdParty) {
  const { database, dependencies } = server;
  const createdAt = server.clock.now();
  const sighting = await createSighting(server, user);
  await createSighting(server, thirdParty, { status: 'hidden' });
  await storePhoto(dependencies, user.id, JPEG);
  await database
    .update(photos)
    .set({ purpose: 'sighting', sightingId: sighting.id });
  const upload = await storePhoto(dependencies, user.id, JPEG);
  const references = { userId: user.id, sightingId: sighting.id, createdAt };
  await database
    .insert(alerts)
    .values({ ...references, kind: 'nearby', status: 'sent' });
  const reportId = randomUUID();
  await database.insert(reports).values({
    ...references,
    id: reportId,
    reporterId: thirdParty.id,
    reason: 'Spam',
  });
  return { sightingId: sighting.id, uploadKey: upload.storageKey, reportId };
}

async function createRoster(server: TestServer, user) {
  const locomotive = await createLocomotive(server, { isHeritage: true });
  const symbol = await createTrainSymbol(server);
  await server.database
    .insert(watches)
    .values({ ...UNIT, userId: user.id, createdAt: server.clock.now() });
  const open = await createProposal(server, user, 'open');
  const queued = await createProposal(server, user, 'queued');
  return {
    locomotiveId: locomotive.id,
    symbolId: symbol.id,
    openProposalId: open.id,
    queuedProposalId: queued.id,
  };
}

async function createGiveaways(server: TestServer, user) {
  const draft = await createGiveaway(server, { status: 'draft' });
  const open = await createGiveaway(server);
  const ended = await createGiveaway(server, { endsAt: server.clock.now() });
  await createGiveawayEntry(server, ended, user);
  return {
    draftGiveawayId: draft.id,
    openGiveawayId: open.id,
    endedGiveawayId: ended.id,
  };
}

/**
 * Creates a caller for each role and a row of each kind. The `user` owns the
 * rows, and the third party is the target of follows, blocks and sanctions.
 */
export async function createFixtures(server: TestServer) {
  const callers = {
    guest: { client: server.guest },
    user: await createRecipient(server),
    otherUser: await createUser(server),
    suspendedUser: await createUser(server, {
      suspendedAt: server.clock.now(),
    }),
    moderator: await createModerator(server),
  };
  const { user } = callers;
  const thirdParty = await createUser(server);
  await createFollow(server, user, thirdParty);
  await createFollow(server, thirdParty, user);
  await createBlock(server, user, await createUser(server));
  await postMessage(user, user).expect(201);
  await sendEmailCode(server.dependencies, user.email);

  return {
    callers,
    email: user.email,
    code: server.getLatestCode(),
    ids: {
      userId: user.id,
      thirdPartyId: thirdParty.id,
      railroadId: UNIT.railroadId,
      ...(await createSightings(server, user, thirdParty)),
      ...(await createRoster(server, user)),
      ...(await createGiveaways(server, user)),
    },
  };
}
