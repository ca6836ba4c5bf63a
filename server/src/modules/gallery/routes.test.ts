import { beforeEach, expect, test } from 'vitest';

import {
  createFollow,
  createSighting,
  createUser,
} from '../../../test/factories.ts';
import { listAllItems } from '../../../test/pages.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { photos } from '../../db/schema/photos.ts';

const { CPKC, KCS, UP } = RAILROADS;
const server = useTestServer();
let author;

beforeEach(async () => {
  author = await createUser(server);
});

async function createPhotos(storageKeys, values = {}, user = author) {
  const sighting = await createSighting(server, user, values);
  await server.database.insert(photos).values(
    storageKeys.map((storageKey, order) => ({
      storageKey,
      order,
      purpose: 'sighting',
      sightingId: sighting.id,
      width: 2048,
      height: 1536,
      createdAt: sighting.createdAt,
    }))
  );
  return sighting;
}

async function listKeys(query = {}, client = server.guest) {
  const response = await client.get('/gallery').query(query);
  return response.body.items.map((photo) => photo.storageKey);
}

test('describes a photo by its sighting and leader', async () => {
  const sighting = await createPhotos(['a'], {
    locomotives: [{ number: '844', railroadId: UP.id }, { number: '8099' }],
  });

  expect((await server.guest.get('/gallery')).body.items).toEqual([
    {
      storageKey: 'a',
      width: 2048,
      height: 1536,
      sightingId: sighting.id,
      userId: author.id,
      leader: { railroadId: UP.id, reportingMark: 'UP', number: '844' },
      locality: 'Fostoria, OH',
      observedAt: '2027-01-10T18:00:00.000Z',
      visibility: 'public',
    },
  ]);
});

test('lists the newest sighting first, with its photos in order', async () => {
  await createPhotos(['old']);
  server.clock.advance({ minutes: 1 });
  await createPhotos(['new-1', 'new-2']);

  expect(await listKeys()).toEqual(['new-1', 'new-2', 'old']);
});

test('pages through photos that share a timestamp, each once', async () => {
  await createPhotos(['a', 'b', 'c']);
  await createPhotos(['d', 'e']);

  const items = await listAllItems(server.guest, '/gallery', { limit: 2 });

  const keys = items.map((photo) => photo.storageKey);
  expect(keys.sort()).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('includes subsidiaries in the railroad filter', async () => {
  await createPhotos(['kcs'], { railroadId: KCS.id });
  await createPhotos(['up'], { railroadId: UP.id });

  expect(await listKeys({ railroadId: CPKC.id })).toEqual(['kcs']);
});

test('limits followingOnly to the users whom the viewer follows', async () => {
  const viewer = await createUser(server);
  await createFollow(server, viewer, author);
  await createPhotos(['followee']);
  await createPhotos(['other'], {}, await createUser(server));

  expect(await listKeys({ followingOnly: true }, viewer.client)).toEqual([
    'followee',
  ]);
});

test('lists nothing for a guest with followingOnly', async () => {
  await createPhotos(['a']);

  expect(await listKeys({ followingOnly: true })).toEqual([]);
});
