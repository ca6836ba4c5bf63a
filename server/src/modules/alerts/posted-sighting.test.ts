import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createRecipient, useAlertTestServer } from '../../../test/alerts.ts';
import { createUser } from '../../../test/factories.ts';
import { postSighting } from '../../../test/sightings.ts';

const { server, pushGateway } = useAlertTestServer();

const DENVER_HOME = { homeLat: 39.7392, homeLng: -104.9903 };
const RAILCAM = { source: 'railcam', railcamName: 'Fostoria, OH' };

async function postSightingAndRunJobs(author, values = {}) {
  await postSighting(author, values).expect(201);
  await server.runJobs();
}

test('a retried POST sends one alert', async () => {
  await createRecipient(server);
  const author = await createUser(server);
  const id = randomUUID();

  await postSightingAndRunJobs(author, { id });
  await postSightingAndRunJobs(author, { id });

  expect(pushGateway.sentPushes).toHaveLength(1);
});

test('a railcam sighting alerts the users near the camera, not those near the author', async () => {
  const nearbyRecipient = await createRecipient(server);
  await createRecipient(server, DENVER_HOME);

  await postSightingAndRunJobs(await createUser(server, DENVER_HOME), RAILCAM);

  expect(pushGateway.sentPushes).toMatchObject([
    { userId: nearbyRecipient.id },
  ]);
});

test("a railcam sighting's alert holds none of the author's home coordinates", async () => {
  const recipient = await createRecipient(server);
  await postSightingAndRunJobs(await createUser(server, DENVER_HOME), RAILCAM);

  const { body } = await recipient.client.get('/alerts');

  expect(body.items).toHaveLength(1);
  expect(JSON.stringify([body, pushGateway.sentPushes])).not.toMatch(
    /39\.73|104\.99/
  );
});
