import { expect, test } from 'vitest';

import { createSighting, createUser } from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { sightings } from '../../db/schema/sightings.ts';

const server = useTestServer();

test('a deleted sighting is not found, even for its author', async () => {
  const author = await createUser(server);
  const { id } = await createSighting(server, author);

  await author.client.delete(`/sightings/${id}`).expect(204);

  expect((await author.client.get(`/sightings/${id}`)).status).toBe(404);
});

test("a delete erases the sighting's text and position", async () => {
  const author = await createUser(server);
  const { id } = await createSighting(server, author, {
    note: 'From my porch',
    symbol: '21M',
    railcamName: 'Iron Triangle',
    subdivision: 'Fostoria District',
  });

  await author.client.delete(`/sightings/${id}`).expect(204);

  expect(await server.database.select().from(sightings)).toMatchObject([
    {
      note: null,
      symbol: null,
      railcamName: null,
      lat: 0,
      lng: 0,
      locality: null,
      subdivision: null,
      timeZone: 'UTC',
    },
  ]);
});

test('a repeated delete succeeds', async () => {
  const author = await createUser(server);
  const { id } = await createSighting(server, author, { status: 'deleted' });

  expect((await author.client.delete(`/sightings/${id}`)).status).toBe(204);
});

test("refuses to delete another user's sighting", async () => {
  const { id } = await createSighting(server, await createUser(server));
  const nonFollower = await createUser(server);

  expect((await nonFollower.client.delete(`/sightings/${id}`)).status).toBe(
    403
  );
});
