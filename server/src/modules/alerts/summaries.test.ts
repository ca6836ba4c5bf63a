import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  createRecipient,
  publishSighting,
  useAlertTestServer,
} from '../../../test/alerts.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { deferredAlertsJob } from './jobs.ts';

const { server, pushGateway } = useAlertTestServer();
const secondServer = useTestServer({ pushGateway }, server.databaseUrl);

async function publishSightings(sightingCount) {
  const publishedSightings = [];
  while (publishedSightings.length < sightingCount)
    publishedSightings.push(await publishSighting(server));
  return publishedSightings;
}

async function sendDeferredAlertsAfter(duration) {
  pushGateway.sentPushes.length = 0;
  server.clock.advance(duration);
  await deferredAlertsJob.run(server.dependencies);
}

function publishSightingsOnBothServers(sightingCount) {
  return Promise.all(
    range(sightingCount).map((index) =>
      publishSighting(index % 2 ? server : secondServer)
    )
  );
}

test('sends 6 of 20 sightings that arrive at once on two servers', async () => {
  await createRecipient(server);

  await publishSightingsOnBothServers(20);

  expect(pushGateway.sentPushes).toHaveLength(6);
});

test('two servers send one summary of the other 14 an hour later', async () => {
  await createRecipient(server);
  await publishSightingsOnBothServers(20);
  pushGateway.sentPushes.length = 0;

  await Promise.all(
    [server, secondServer].map(({ clock, dependencies }) => {
      clock.advance({ hours: 1 });
      return deferredAlertsJob.run(dependencies);
    })
  );

  expect(pushGateway.getTitles()).toEqual(['14 more sightings nearby']);
});

test('defers the summary while the hourly limit is reached', async () => {
  await createRecipient(server);
  await publishSightings(7);

  await sendDeferredAlertsAfter({ minutes: 59 });

  expect(pushGateway.sentPushes).toEqual([]);
});

test('counts the summary toward the 6', async () => {
  await createRecipient(server);
  await publishSightings(7);
  await sendDeferredAlertsAfter({ hours: 1 });

  await publishSightings(6);

  expect(pushGateway.getTitles()).toEqual([
    '1 more sighting nearby',
    ...Array(5).fill('NS 8099 eastbound'),
  ]);
});

test('sends the summary before a new sighting when the limit allows one alert', async () => {
  await createRecipient(server);
  await publishSightings(1);
  server.clock.advance({ minutes: 30 });
  await publishSightings(7);
  pushGateway.sentPushes.length = 0;
  server.clock.advance({ minutes: 30 });

  await publishSightings(1);

  expect(pushGateway.getTitles()).toEqual(['2 more sightings nearby']);
});

test('leaves a sighting that was since hidden out of the count', async () => {
  await createRecipient(server);
  const publishedSightings = await publishSightings(9);
  await server.database
    .update(sightings)
    .set({ status: 'hidden' })
    .where(eq(sightings.id, publishedSightings[8].id));

  await sendDeferredAlertsAfter({ hours: 1 });

  expect(pushGateway.getTitles()).toEqual(['2 more sightings nearby']);
});

test.each([
  ['alerts are turned off', { alertsOn: false }],
  ['the home location is removed', { homeLat: null, homeLng: null }],
])('sends no summary after %s', async (_description, changes) => {
  const recipient = await createRecipient(server);
  await publishSightings(7);
  await recipient.client.patch('/me').send(changes).expect(200);

  await sendDeferredAlertsAfter({ hours: 1 });

  expect(pushGateway.sentPushes).toEqual([]);
});

test.each([
  { hours: 1, expectedTitles: [] },
  { hours: 3, expectedTitles: ['1 more sighting nearby'] },
])(
  'with quiet hours from +1 h to +3 h, +$hours h sends $expectedTitles',
  async ({ hours, expectedTitles }) => {
    server.clock.set('2027-01-10T18:00Z');
    await createRecipient(server, {
      quietStart: '19:00',
      quietEnd: '21:00',
      timeZone: 'UTC',
    });
    await publishSightings(7);

    await sendDeferredAlertsAfter({ hours });

    expect(pushGateway.getTitles()).toEqual(expectedTitles);
  }
);
