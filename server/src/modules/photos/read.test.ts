import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import {
  createBlock,
  createFollow,
  createModerator,
  createUser,
} from '../../../test/factories.ts';
import { postMessage } from '../../../test/messages.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { postSighting } from '../../../test/sightings.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { reports } from '../../db/schema/reports.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';

const server = useTestServer();

async function setUpUpload() {
  const uploader = await createUser(server);
  const viewers = {
    uploader,
    follower: await createUser(server),
    blockedUser: await createUser(server),
    moderator: await createModerator(server),
    guest: { client: server.guest },
  };
  await createFollow(server, viewers.follower, uploader);
  await createBlock(server, uploader, viewers.blockedUser);
  const storageKey = await uploadPhoto(uploader);

  async function listReaders() {
    const readers: string[] = [];
    for (const [role, { client }] of Object.entries(viewers)) {
      if ((await client.get(`/photos/${storageKey}`)).ok) readers.push(role);
    }
    return readers;
  }
  return { ...viewers, storageKey, listReaders };
}

async function setUpSightingPhoto(visibility = 'public') {
  const upload = await setUpUpload();
  const photoKeys = [upload.storageKey];
  const { body } = await postSighting(upload.uploader, {
    photoKeys,
    visibility,
  });
  return { ...upload, sightingId: body.id };
}

const UNBLOCKED_ROLES = ['uploader', 'follower', 'moderator', 'guest'];

test('only the uploader reads an unattached photo', async () => {
  const { listReaders } = await setUpUpload();

  expect(await listReaders()).toEqual(['uploader']);
});

test("everyone unblocked reads a public sighting's photo", async () => {
  const { listReaders } = await setUpSightingPhoto();

  expect(await listReaders()).toEqual(UNBLOCKED_ROLES);
});

test("only the audience reads a followers-only sighting's photo", async () => {
  const { listReaders } = await setUpSightingPhoto('followers');

  expect(await listReaders()).toEqual(['uploader', 'follower']);
});

test.each([
  ['open', ['uploader', 'follower', 'moderator']],
  ['resolved', ['uploader', 'follower']],
])(
  "with a report that is %s, a followers-only sighting's photo is read by %j",
  async (status, expected) => {
    const { uploader, follower, sightingId, listReaders } =
      await setUpSightingPhoto('followers');
    await server.database.insert(reports).values({
      reporterId: follower.id,
      userId: uploader.id,
      sightingId,
      reason: 'Spam',
      status,
      createdAt: server.clock.now(),
    });

    expect(await listReaders()).toEqual(expected);
  }
);

test("only a moderator reads a hidden sighting's photo", async () => {
  const { listReaders } = await setUpSightingPhoto();

  await server.database.update(sightings).set({ status: 'hidden' });

  expect(await listReaders()).toEqual(['moderator']);
});

test.each([
  ['pending deletion', { deletionRequestedAt: new Date(0) }],
  ['without a handle', { handle: null }],
])(
  "a moderator %s does not read a hidden sighting's photo",
  async (_state, values) => {
    const { listReaders } = await setUpSightingPhoto();
    await server.database.update(sightings).set({ status: 'hidden' });

    await server.database
      .update(users)
      .set(values)
      .where(eq(users.role, 'moderator'));

    expect(await listReaders()).toEqual([]);
  }
);

test("nobody reads a deleted sighting's photo", async () => {
  const { uploader, sightingId, listReaders } = await setUpSightingPhoto();

  await uploader.client.delete(`/sightings/${sightingId}`);

  expect(await listReaders()).toEqual([]);
});

test('everyone unblocked reads an avatar', async () => {
  const { uploader, storageKey, listReaders } = await setUpUpload();
  await uploader.client
    .patch('/me')
    .send({ avatarKey: storageKey })
    .expect(200);

  expect(await listReaders()).toEqual(UNBLOCKED_ROLES);
});

test("only the thread's user and moderators read a message photo", async () => {
  const { uploader, storageKey, listReaders } = await setUpUpload();
  await postMessage(uploader, uploader, { photoKey: storageKey }).expect(201);

  expect(await listReaders()).toEqual(['uploader', 'moderator']);
});
