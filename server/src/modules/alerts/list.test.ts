import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

import { createRecipient, publishSighting } from '../../../test/alerts.ts';
import {
  createBlock,
  createUser,
  getPositionNorthOfFostoria,
} from '../../../test/factories.ts';
import { listAllItems } from '../../../test/pages.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { deferredAlertsJob, purgeAlertsJob } from './jobs.ts';

const server = useTestServer();

async function listAlerts(user) {
  return (await user.client.get('/alerts').expect(200)).body;
}

async function countUnreadAlerts(user) {
  return (await user.client.get('/alerts/unread-count')).body.unreadCount;
}

test('lists an alert with its sighting and distance', async () => {
  const recipient = await createRecipient(server);
  const sighting = await publishSighting(
    server,
    getPositionNorthOfFostoria(10)
  );

  expect((await listAlerts(recipient)).items).toMatchObject([
    {
      kind: 'nearby',
      sighting: { id: sighting.id },
      locomotive: { railroadId: RAILROADS.NS.id, number: '8099' },
      distanceMi: expect.closeTo(10, 1),
      isRead: false,
    },
  ]);
});

test("lists none of another user's alerts", async () => {
  await createRecipient(server);
  await publishSighting(server);

  expect((await listAlerts(await createUser(server))).items).toEqual([]);
});

test('lists a summary in place of the folded sightings', async () => {
  const recipient = await createRecipient(server);
  await Promise.all(range(8).map(() => publishSighting(server)));
  server.clock.advance({ hours: 1 });
  await deferredAlertsJob.run(server.dependencies);

  expect((await listAlerts(recipient)).items).toMatchObject([
    { kind: 'summary', sightingCount: 2, sighting: null, distanceMi: null },
    ...Array(6).fill({ kind: 'nearby' }),
  ]);
});

test('pages through alerts that share a timestamp', async () => {
  const recipient = await createRecipient(server);
  await Promise.all(range(3).map(() => publishSighting(server)));

  const items = await listAllItems(recipient.client, '/alerts', { limit: 2 });

  expect(new Set(items.map(({ id }) => id)).size).toBe(3);
});

describe.each([
  { status: 'hidden' },
  { status: 'deleted' },
  { visibility: 'followers' },
] as const)('an alert whose sighting became %o', (change) => {
  let recipient;

  beforeEach(async () => {
    recipient = await createRecipient(server);
    const { id } = await publishSighting(server);
    await server.database
      .update(sightings)
      .set(change)
      .where(eq(sightings.id, id));
  });

  test('is not listed', async () => {
    expect((await listAlerts(recipient)).items).toEqual([]);
  });

  test('is not counted as unread', async () => {
    expect(await countUnreadAlerts(recipient)).toBe(0);
  });
});

test('drops an alert once its author blocks the user', async () => {
  const recipient = await createRecipient(server);
  const sighting = await publishSighting(server);

  await createBlock(server, { id: sighting.userId }, recipient);

  expect((await listAlerts(recipient)).items).toEqual([]);
});

test('marking alerts read leaves a later one unread', async () => {
  const recipient = await createRecipient(server);
  await publishSighting(server);
  const createdUntil = server.clock.now();
  server.clock.advance({ seconds: 1 });
  await publishSighting(server);

  await recipient.client
    .post('/alerts/read')
    .send({ createdUntil })
    .expect(204);

  expect(await countUnreadAlerts(recipient)).toBe(1);
});

test.each([
  { days: 29, alertCount: 1 },
  { days: 31, alertCount: 0 },
])('keeps $alertCount after $days days', async ({ days, alertCount }) => {
  const recipient = await createRecipient(server);
  await publishSighting(server);
  server.clock.advance({ days });

  await purgeAlertsJob.run(server.dependencies);

  expect((await listAlerts(recipient)).items).toHaveLength(alertCount);
});
