import { expect, test } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { createLocomotive, createTrainSymbol } from '../../../test/roster.ts';
import { postSighting } from '../../../test/sightings.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { towns } from '../../db/schema/geography.ts';

const server = useTestServer();
const { NS, UP } = RAILROADS;

async function publishSighting(values: object) {
  const author = await createUser(server);
  return (await postSighting(author, values).expect(201)).body;
}

test('returns the published sighting', async () => {
  expect(await publishSighting({ note: ' Late ' })).toMatchObject({
    status: 'published',
    locoNumbers: ['8099'],
    note: 'Late',
    observedAt: '2027-01-10T18:00:00.000Z',
  });
});

test("returns only the author's public fields", async () => {
  const author = await createUser(server, { handle: 'ann' });

  const { body } = await postSighting(author).expect(201);

  expect(body.author).toEqual({
    id: author.id,
    handle: 'ann',
    avatarUrl: null,
  });
});

test('keeps the order and the owners of the locomotives', async () => {
  const sighting = await publishSighting({
    locomotives: [
      { number: '1111' },
      { number: '1111', railroadId: UP.id, isDpu: true },
    ],
  });

  expect(sighting.locomotives).toMatchObject([
    { reportingMark: 'NS', number: '1111', isDpu: false },
    { reportingMark: 'UP', number: '1111', isDpu: true },
  ]);
});

test('removes duplicates by owner and number, in any letter case', async () => {
  const sighting = await publishSighting({
    locomotives: [{ number: '90a' }, { number: ' 90A', railroadId: NS.id }],
  });

  expect(sighting.locoNumbers).toEqual(['90A']);
});

test('never stores the leader as a DPU', async () => {
  const sighting = await publishSighting({
    locomotives: [{ number: '8099', isDpu: true }],
  });

  expect(sighting.locomotives[0].isDpu).toBe(false);
});

test('describes a locomotive from the roster', async () => {
  const entry = { model: 'ES44AC', scheme: 'Southern', isHeritage: true };
  await createLocomotive(server, entry);

  const sighting = await publishSighting({});

  expect(sighting.locomotives).toMatchObject([entry]);
});

test('stores the symbol as typed', async () => {
  await createTrainSymbol(server, { code: '21M' });

  expect((await publishSighting({ symbol: '21m' })).symbol).toBe('21m');
});

test('links the symbol to the roster', async () => {
  const { id } = await createTrainSymbol(server, { code: '21M' });

  expect((await publishSighting({ symbol: '21m' })).trainSymbolId).toBe(id);
});

test('accepts a symbol that the roster lacks', async () => {
  const sighting = await publishSighting({ symbol: 'XYZ' });

  expect(sighting).toMatchObject({ symbol: 'XYZ', trainSymbolId: null });
});

test('labels the sighting with the nearest town', async () => {
  const position = { lat: 41.92, lng: -89.07 };
  await server.database.insert(towns).values({
    id: 1,
    name: 'Rochelle',
    state: 'IL',
    searchName: 'rochelle',
    population: 9000,
    ...position,
  });

  expect((await publishSighting(position)).locality).toBe('Rochelle, IL');
});

test('takes the time zone of the position', async () => {
  const sighting = await publishSighting({ lat: 41.92, lng: -89.07 });

  expect(sighting.timeZone).toBe('America/Chicago');
});

test('stores now for a time that is 5 minutes ahead', async () => {
  const sighting = await publishSighting({
    observedAt: '2027-01-10T18:05:00Z',
  });

  expect(sighting.observedAt).toBe('2027-01-10T18:00:00.000Z');
});

test('drops the railcam name of a trackside sighting', async () => {
  const sighting = await publishSighting({ railcamName: 'Fostoria' });

  expect(sighting.railcamName).toBeNull();
});

test('attaches the photos in the given order', async () => {
  const author = await createUser(server);
  const photoKeys = [await uploadPhoto(author), await uploadPhoto(author)]
    .sort()
    .reverse();

  const { body } = await postSighting(author, { photoKeys }).expect(201);

  expect(body.photos).toEqual(
    photoKeys.map((storageKey) => ({ storageKey, width: 640, height: 480 }))
  );
});

test('names the units that the author logs for the first time', async () => {
  const author = await createUser(server);
  await postSighting(author, { locomotives: [{ number: '8099' }] });
  await publishSighting({ locomotives: [{ number: '1069' }] });

  const { body } = await postSighting(author, {
    locomotives: [{ number: '8099' }, { number: '1069' }],
  });

  expect(body.firstSeenLocomotives).toMatchObject([{ number: '1069' }]);
});
