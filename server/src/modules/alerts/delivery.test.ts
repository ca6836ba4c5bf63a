import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import {
  createRecipient,
  publishSighting,
  runSightingAlerts,
  useAlertTestServer,
} from '../../../test/alerts.ts';
import {
  createSighting,
  createUser,
  FOSTORIA,
} from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { users } from '../../db/schema/users.ts';
import { enqueueGiveawayAlert } from './giveaway-alert.ts';
import { deferredAlertsJob } from './jobs.ts';
import { createNearbyAlerts } from './nearby-alerts.ts';

const { server, pushGateway } = useAlertTestServer();
const secondServer = useTestServer({ pushGateway }, server.databaseUrl);

async function alertWinner(winner) {
  await enqueueGiveawayAlert(server.database, server.dependencies, {
    winnerId: winner.id,
    giveawayTitle: 'Steam calendar',
  });
  await server.runJobs();
}

test('a retried job sends nothing twice', async () => {
  await createRecipient(server);
  const sighting = await publishSighting(server);

  await runSightingAlerts(server, sighting);

  expect(pushGateway.sentPushes).toHaveLength(1);
});

test('one job running on two servers sends once', async () => {
  await createRecipient(server);
  const sighting = await createSighting(server, await createUser(server));

  await Promise.all([
    runSightingAlerts(server, sighting),
    runSightingAlerts(secondServer, sighting),
  ]);

  expect(pushGateway.sentPushes).toHaveLength(1);
});

test('a retry sends the alert that a crashed job stored but did not push', async () => {
  await createRecipient(server);
  const sighting = await createSighting(server, await createUser(server));
  await createNearbyAlerts(server.database, sighting.id, server.clock.now());

  await runSightingAlerts(secondServer, sighting);

  expect(pushGateway.sentPushes).toHaveLength(1);
});

test('a retry sends only the push that failed', async () => {
  const recipients = [
    await createRecipient(server),
    await createRecipient(server),
  ];
  const sighting = await createSighting(server, await createUser(server));
  vi.spyOn(pushGateway, 'send').mockRejectedValueOnce(new Error('Timeout'));
  await expect(runSightingAlerts(server, sighting)).rejects.toThrow();

  await runSightingAlerts(server, sighting);

  expect(pushGateway.sentPushes.map(({ userId }) => userId).sort()).toEqual(
    recipients.map(({ id }) => id).sort()
  );
});

test('reaches each of 1,500 recipients', async () => {
  await server.database.insert(users).values(
    range(1500).map(() => ({
      homeLat: FOSTORIA.lat,
      homeLng: FOSTORIA.lng,
      alertsOn: true,
      createdAt: server.clock.now(),
    }))
  );

  await publishSighting(server);

  const userIds = pushGateway.sentPushes.map(({ userId }) => userId);
  expect(new Set(userIds).size).toBe(1500);
});

test("alerts a giveaway's winner, even with nearby alerts off", async () => {
  const winner = await createUser(server, { alertsOn: false });

  await alertWinner(winner);

  expect(pushGateway.sentPushes).toMatchObject([
    {
      userId: winner.id,
      payload: {
        body: 'Your entry was drawn for “Steam calendar”.',
        path: '/giveaways',
      },
    },
  ]);
});

test("defers the winner's push until quiet hours end", async () => {
  server.clock.set('2027-01-10T23:00Z');
  await alertWinner(
    await createUser(server, {
      quietStart: '22:00',
      quietEnd: '07:00',
      timeZone: 'UTC',
    })
  );
  expect(pushGateway.sentPushes).toEqual([]);

  server.clock.set('2027-01-11T07:00Z');
  await deferredAlertsJob.run(server.dependencies);

  expect(pushGateway.getTitles()).toEqual(['You won the giveaway!']);
});
