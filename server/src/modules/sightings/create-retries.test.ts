import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createRecipient } from '../../../test/alerts.ts';
import { createUser } from '../../../test/factories.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { postSighting } from '../../../test/sightings.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { alerts } from '../../db/schema/alerts.ts';
import { userBadges } from '../../db/schema/badges.ts';
import { sightings } from '../../db/schema/sightings.ts';

const server = useTestServer();
const id = randomUUID();

test.each([
  ['sighting', sightings],
  ['alert', alerts],
  ['badge', userBadges],
])('a retry leaves one %s', async (_name, table) => {
  const author = await createUser(server);
  await createRecipient(server);

  await postSighting(author, { id }).expect(201);
  await postSighting(author, { id }).expect(201);
  await server.runJobs();

  expect(await server.database.$count(table)).toBe(1);
});

test('concurrent retries all receive the same sighting', async () => {
  const author = await createUser(server);
  const values = { id, photoKeys: [await uploadPhoto(author)] };

  const responses = await Promise.all(
    Array.from({ length: 15 }, () => postSighting(author, values).expect(201))
  );

  expect(new Set(responses.map((response) => response.text)).size).toBe(1);
});

test('a retry after the 7-day limit returns the first result', async () => {
  const author = await createUser(server);
  const firstResponse = await postSighting(author, { id });
  server.clock.advance({ days: 8 });

  const { body } = await postSighting(author, { id }).expect(201);

  expect(body).toEqual(firstResponse.body);
});

test('a retry after a delete does not publish the sighting again', async () => {
  const author = await createUser(server);
  await postSighting(author, { id });
  await author.client.delete(`/sightings/${id}`);

  const { body } = await postSighting(author, { id }).expect(201);

  expect(body.status).toBe('deleted');
});
