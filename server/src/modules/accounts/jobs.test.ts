import { readdir } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import {
  createBlock,
  createFollow,
  createSighting,
  createUser,
} from '../../../test/factories.ts';
import { startIdentityServer } from '../../../test/identity-server.ts';
import { postMessage } from '../../../test/messages.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { createProposal } from '../../../test/proposals.ts';
import { postSighting } from '../../../test/sightings.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { proposals, votes } from '../../db/schema/proposals.ts';
import { users } from '../../db/schema/users.ts';
import { queueAccountPurgesJob } from './jobs.ts';

const identityServer = await startIdentityServer();
const server = useTestServer({
  identityProviders: identityServer.createProviders(),
});

function createUserPendingDeletion() {
  return createUser(server, { deletionRequestedAt: server.clock.now() });
}

async function queuePurgesAfter(duration) {
  server.clock.advance(duration);
  await queueAccountPurgesJob.run(server.dependencies);
}

async function runPurgesAfter(duration) {
  await queuePurgesAfter(duration);
  await server.runJobs();
}

async function dumpDatabase() {
  const { rows } = await server.database.execute(
    sql`select schema_to_xml('public', false, false, '') as dump`
  );
  return rows[0].dump;
}

async function requestAppleAccountDeletion() {
  const { body } = await server.guest
    .post('/auth/social')
    .send(await identityServer.createAppleCredential());
  await server.guest
    .post('/account/deletion')
    .auth(body.token, { type: 'bearer' });
}

test('an account stays until 14 days have passed', async () => {
  await createUserPendingDeletion();
  await runPurgesAfter({ days: 13, hours: 23 });
  expect(await server.database.$count(users)).toBe(1);
});

test('a cancellation after the purge is queued keeps the account', async () => {
  const user = await createUserPendingDeletion();
  await queuePurgesAfter({ days: 14 });
  await user.client.delete('/account/deletion');
  await server.runJobs();
  expect(await server.database.$count(users)).toBe(1);
});

test("no row holds a purged user's id, handle or email", async () => {
  const [user, other] = [
    await createUserPendingDeletion(),
    await createUser(server),
  ];
  await createSighting(server, user);
  await createFollow(server, other, user);
  await createBlock(server, user, other);
  await createProposal(server, user, 'approved');
  await postMessage(user, user, { text: `I am ${user.handle}` }).expect(201);

  await runPurgesAfter({ days: 14 });

  expect(await dumpDatabase()).not.toMatch(
    new RegExp(`${user.id}|${user.handle}|${user.email}`)
  );
});

test('no file of a purged user remains', async () => {
  const user = await createUser(server);
  await postSighting(user, { photoKeys: [await uploadPhoto(user)] }).expect(
    201
  );
  await uploadPhoto(user);
  await user.client
    .patch('/me')
    .send({ avatarKey: await uploadPhoto(user) })
    .expect(200);
  await user.client.post('/account/deletion');

  await runPurgesAfter({ days: 14 });

  const entries = await readdir(server.photoDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  expect(entries.filter((entry) => entry.isFile())).toEqual([]);
});

test('an approved edit stays, without an author', async () => {
  await createProposal(server, await createUserPendingDeletion(), 'approved');
  await runPurgesAfter({ days: 14 });
  expect(await server.database.select().from(proposals)).toMatchObject([
    { proposerId: null },
  ]);
});

test("a purge removes only that user's vote", async () => {
  const [user, other] = [
    await createUserPendingDeletion(),
    await createUser(server),
  ];
  const proposal = await createProposal(
    server,
    await createUser(server),
    'open'
  );
  await server.database.insert(votes).values(
    [user, other].map(({ id }) => ({
      proposalId: proposal.id,
      userId: id,
      value: 1,
    }))
  );
  await runPurgesAfter({ days: 14 });
  expect(await server.database.select().from(votes)).toMatchObject([
    { userId: other.id },
  ]);
});

test('a purge revokes the Apple refresh token', async () => {
  await requestAppleAccountDeletion();
  await runPurgesAfter({ days: 14 });
  expect(identityServer.state.revokedTokens).toEqual(['refresh:subject-1']);
});

test('an Apple outage fails the revocation job but not the purge', async () => {
  await requestAppleAccountDeletion();
  identityServer.state.isUnavailable = true;
  await expect(runPurgesAfter({ days: 14 })).rejects.toThrow('status 503');
  expect(await server.database.$count(users)).toBe(0);
});
