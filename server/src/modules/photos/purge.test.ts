import { expect, test } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { postSighting } from '../../../test/sightings.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { photos } from '../../db/schema/photos.ts';
import { users } from '../../db/schema/users.ts';
import { getFileKey } from './file-key.ts';
import { purgePhotos } from './purge.ts';

const server = useTestServer();

const KEPT = { rowCount: 1, fileCount: 2 };
const PURGED = { rowCount: 0, fileCount: 0 };

async function setUpUpload() {
  const user = await createUser(server);
  const storageKey = await uploadPhoto(user);
  const { photoStorage } = server.dependencies;

  async function purgeAndCountPhotos() {
    await purgePhotos(server.dependencies);
    const files = [
      await photoStorage.read(getFileKey(storageKey, 'full')),
      await photoStorage.read(getFileKey(storageKey, 'thumbnail')),
    ];
    return {
      rowCount: await server.database.$count(photos),
      fileCount: files.filter(Boolean).length,
    };
  }
  return { user, storageKey, purgeAndCountPhotos };
}

async function setUpSightingPhoto() {
  const upload = await setUpUpload();
  const photoKeys = [upload.storageKey];
  const { body } = await postSighting(upload.user, { photoKeys });
  return { ...upload, path: `/sightings/${body.id}` };
}

async function setUpAvatar() {
  const upload = await setUpUpload();
  const { storageKey, user } = upload;
  await user.client.patch('/me').send({ avatarKey: storageKey }).expect(200);
  return upload;
}

test.each([
  [23, KEPT],
  [24, PURGED],
])('an unattached upload after %i hours has %j', async (hours, expected) => {
  const { purgeAndCountPhotos } = await setUpUpload();

  server.clock.advance({ hours });

  expect(await purgeAndCountPhotos()).toEqual(expected);
});

test.each([
  ['a sighting photo', setUpSightingPhoto],
  ['an avatar', setUpAvatar],
])('keeps %s', async (_name, setUp) => {
  const { purgeAndCountPhotos } = await setUp();

  server.clock.advance({ days: 30 });

  expect(await purgeAndCountPhotos()).toEqual(KEPT);
});

test('purges the photo of a deleted sighting', async () => {
  const { user, path, purgeAndCountPhotos } = await setUpSightingPhoto();

  await user.client.delete(path);

  expect(await purgeAndCountPhotos()).toEqual(PURGED);
});

test('purges a photo that an edit removed', async () => {
  const { user, path, purgeAndCountPhotos } = await setUpSightingPhoto();

  await user.client.patch(path).send({ photoKeys: [] });

  expect(await purgeAndCountPhotos()).toEqual(PURGED);
});

test.each([
  ['an upload', setUpUpload],
  ['a sighting photo', setUpSightingPhoto],
  ['an avatar', setUpAvatar],
])('purges %s of a purged user', async (_name, setUp) => {
  const { purgeAndCountPhotos } = await setUp();

  await server.database.delete(users);

  expect(await purgeAndCountPhotos()).toEqual(PURGED);
});

test('keeps the row for the next purge when the storage fails', async () => {
  const { purgeAndCountPhotos } = await setUpUpload();
  server.clock.advance({ hours: 24 });
  const photoStorage = {
    ...server.dependencies.photoStorage,
    remove: () => Promise.reject(new Error('Storage is unavailable')),
  };

  await expect(
    purgePhotos({ ...server.dependencies, photoStorage })
  ).rejects.toThrow('Storage is unavailable');

  expect(await purgeAndCountPhotos()).toEqual(PURGED);
});
