import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createUser, FOSTORIA } from '../../../test/factories.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { postSighting } from '../../../test/sightings.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { alerts } from '../../db/schema/alerts.ts';
import { userBadges } from '../../db/schema/badges.ts';
import { sightings } from '../../db/schema/sightings.ts';

const server = useTestServer();
const id = randomUUID();

test('a retry leaves one sighting, one alert and one badge', async () => {
  const author = await createUser(server);
  const home = { homeLat: FOSTORIA.lat, homeLng: FOSTORIA.lng };
  await createUser(server, { ...home, alertsOn: true });

  await postSighting(author, { id }).expect(201);
  await postSighting(author, { id }).expect(201);
  await server.runJobs();

  expect({
    sightingCount: await server.database.$count(sightings),
    alertCount: await server.database.$count(alerts),
    badgeCount: await server.database.$count(userBadges),
  }).toEqual({ sightingCount: 1, alertCount: 1, badgeCount: 1 });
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
