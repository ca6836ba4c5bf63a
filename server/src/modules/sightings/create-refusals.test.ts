import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createSighting, createUser } from '../../../test/factories.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { postSighting } from '../../../test/sightings.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { purgePhotos } from '../photos/purge.ts';

const server = useTestServer();

test.each([
  ['observed_too_long_ago', { observedAt: '2027-01-03T17:59:59Z' }],
  ['observed_in_future', { observedAt: '2027-01-10T18:05:01Z' }],
  ['outside_service_area', { lat: 51.5, lng: -0.12 }],
])('refuses with %s', async (code, values) => {
  const author = await createUser(server);

  const { body } = await postSighting(author, values).expect(400);

  expect(body.code).toBe(code);
});

test.each([
  ['locomotives', { locomotives: [] }],
  ['locomotives', { locomotives: Array(11).fill({ number: '1' }) }],
  ['locomotives.0.number', { locomotives: [{ number: '1234567' }] }],
  ['locomotives.0.number', { locomotives: [{ number: '93??' }] }],
  ['railroadId', { railroadId: 1 }],
  ['railroadId', { locomotives: [{ number: '1', railroadId: 1 }] }],
  ['railcamName', { source: 'railcam', railcamName: ' ' }],
  ['note', { note: 'a'.repeat(501) }],
  ['photoKeys', { photoKeys: Array.from({ length: 5 }, () => randomUUID()) }],
])('names the invalid field %s (case %#)', async (field, values) => {
  const author = await createUser(server);

  const { body } = await postSighting(author, values).expect(400);

  expect(Object.keys(body.fields)).toEqual([field]);
});

test("refuses the id of another user's sighting", async () => {
  const { id } = await createSighting(server, await createUser(server));

  const { body } = await postSighting(await createUser(server), { id });

  expect(body.code).toBe('sighting_id_taken');
});

test("refuses another user's photo", async () => {
  const photoKeys = [await uploadPhoto(await createUser(server))];

  const { body } = await postSighting(await createUser(server), { photoKeys });

  expect(body.code).toBe('forbidden');
});

test('refuses a photo of another sighting', async () => {
  const author = await createUser(server);
  const photoKeys = [await uploadPhoto(author)];
  await postSighting(author, { photoKeys }).expect(201);

  const { body } = await postSighting(author, { photoKeys });

  expect(body.code).toBe('photo_in_use');
});

test('refuses a purged photo with photo_missing', async () => {
  const author = await createUser(server);
  const photoKeys = [await uploadPhoto(author)];
  server.clock.advance({ hours: 25 });
  await purgePhotos(server.dependencies);

  const { body } = await postSighting(author, { photoKeys });

  expect(body.code).toBe('photo_missing');
});

test('stores no sighting when a photo is missing', async () => {
  const author = await createUser(server);

  await postSighting(author, { photoKeys: [randomUUID()] }).expect(409);

  expect(await server.database.$count(sightings)).toBe(0);
});
