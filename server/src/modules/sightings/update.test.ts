import { expect, test } from 'vitest';

import { createSighting, createUser } from '../../../test/factories.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { postSighting } from '../../../test/sightings.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();

async function setUpSighting(values = {}) {
  const author = await createUser(server);
  const { id } = await createSighting(server, author, values);
  const path = `/sightings/${id}`;
  const patchSighting = (patch: object) =>
    author.client.patch(path).send(patch);
  return { author, path, patchSighting };
}

test('changes the given fields and keeps the others', async () => {
  const { patchSighting } = await setUpSighting({ note: 'Late' });

  const { body } = await patchSighting({ direction: 'W' }).expect(200);

  expect(body).toMatchObject({
    direction: 'W',
    note: 'Late',
    locoNumbers: ['8099'],
  });
});

test.each([null, ''])('clears the note for %j', async (note) => {
  const { patchSighting } = await setUpSighting({ note: 'Late' });

  expect((await patchSighting({ note })).body.note).toBeNull();
});

test('replaces the locomotives', async () => {
  const { patchSighting } = await setUpSighting();

  const { body } = await patchSighting({
    locomotives: [{ number: '1069' }, { number: '8099' }],
  });

  expect(body.locoNumbers).toEqual(['1069', '8099']);
});

test('takes the time zone of a moved pin', async () => {
  const { patchSighting } = await setUpSighting();

  const { body } = await patchSighting({ lat: 41.92, lng: -89.07 });

  expect(body.timeZone).toBe('America/Chicago');
});

test('accepts an unchanged observedAt that is over 7 days old', async () => {
  const { patchSighting } = await setUpSighting();
  server.clock.advance({ days: 30 });

  const response = await patchSighting({ observedAt: '2027-01-10T18:00:00Z' });

  expect(response.status).toBe(200);
});

test('refuses a changed observedAt that is over 7 days old', async () => {
  const { patchSighting } = await setUpSighting();

  const { body } = await patchSighting({ observedAt: '2027-01-02T18:00:00Z' });

  expect(body.code).toBe('observed_too_long_ago');
});

test('raises updatedAt also within one millisecond', async () => {
  const { patchSighting } = await setUpSighting();

  const { body } = await patchSighting({ direction: 'W' });

  expect(body.updatedAt).toBe('2027-01-10T18:00:00.001Z');
});

test.each([
  ['adds a photo', [0, 1, 2]],
  ['reorders the photos', [1, 0]],
  ['removes a photo', [1]],
])('%s', async (_name, uploadIndexes) => {
  const author = await createUser(server);
  const uploadKeys = await Promise.all(
    [1, 2, 3].map(() => uploadPhoto(author))
  );
  const created = await postSighting(author, {
    photoKeys: uploadKeys.slice(0, 2),
  });
  const photoKeys = uploadIndexes.map((index) => uploadKeys[index]);

  const { body } = await author.client
    .patch(`/sightings/${created.body.id}`)
    .send({ photoKeys });

  expect(body.photos.map((photo) => photo.storageKey)).toEqual(photoKeys);
});

test('changes nothing when a photo is refused', async () => {
  const { author, path, patchSighting } = await setUpSighting();
  const photoKeys = [await uploadPhoto(await createUser(server))];

  await patchSighting({ direction: 'W', photoKeys }).expect(403);

  expect((await author.client.get(path)).body.direction).toBe('E');
});

test.each([
  ['hidden', 'sighting_hidden'],
  ['deleted', 'not_found'],
])('refuses to edit a %s sighting with %s', async (status, code) => {
  const { patchSighting } = await setUpSighting({ status });

  expect((await patchSighting({ direction: 'W' })).body.code).toBe(code);
});

test.each([
  ['public', 403],
  ['followers', 404],
])("refuses another user's %s sighting with %i", async (visibility, status) => {
  const { path } = await setUpSighting({ visibility });
  const nonFollower = await createUser(server);

  const response = await nonFollower.client
    .patch(path)
    .send({ direction: 'W' });

  expect(response.status).toBe(status);
});
