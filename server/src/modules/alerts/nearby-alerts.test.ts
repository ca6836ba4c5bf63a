import { subMinutes } from 'date-fns';
import { expect, test } from 'vitest';

import {
  createRecipient,
  publishSighting,
  useAlertTestServer,
} from '../../../test/alerts.ts';
import {
  createBlock,
  createFollow,
  createUser,
  FOSTORIA,
  getPositionNorthOfFostoria,
} from '../../../test/factories.ts';

const { server, pushGateway } = useAlertTestServer();

test('pushes the unit, direction, town, distance and age', async () => {
  const recipient = await createRecipient(server);

  const sighting = await publishSighting(server, {
    ...getPositionNorthOfFostoria(10),
    locality: 'Bradner, OH',
    locomotives: [{ number: '1069' }, { number: '8099' }],
    observedAt: subMinutes(server.clock.now(), 12),
  });

  expect(pushGateway.sentPushes).toMatchObject([
    {
      userId: recipient.id,
      payload: {
        title: 'NS 1069 eastbound',
        body: 'Bradner, OH · 10 mi from home · 12 minutes ago',
        path: `/sighting/${sighting.id}`,
      },
    },
  ]);
});

test('leaves an unknown direction and town out of the text', async () => {
  await createRecipient(server);

  await publishSighting(server, { direction: 'unknown', locality: null });

  expect(pushGateway.sentPushes[0].payload).toMatchObject({
    title: 'NS 8099 spotted',
    body: 'under 1 mi from home · just now',
  });
});

test.each([
  { alertRadiusMi: 25, distanceMi: 24.9, pushCount: 1 },
  { alertRadiusMi: 25, distanceMi: 25.1, pushCount: 0 },
  { alertRadiusMi: 25, distanceMi: 60, pushCount: 0 },
  { alertRadiusMi: 100, distanceMi: 99.9, pushCount: 1 },
])(
  'sends $pushCount at $distanceMi mi with a radius of $alertRadiusMi mi',
  async ({ alertRadiusMi, distanceMi, pushCount }) => {
    await createRecipient(server, { alertRadiusMi });

    await publishSighting(server, getPositionNorthOfFostoria(distanceMi));

    expect(pushGateway.sentPushes).toHaveLength(pushCount);
  }
);

test('reaches a home 99 mi west of the sighting', async () => {
  await createRecipient(server, { alertRadiusMi: 100 });

  await publishSighting(server, { lng: FOSTORIA.lng + 1.9 });

  expect(pushGateway.sentPushes[0].payload.body).toContain('99 mi from home');
});

test.each([
  ['has alerts off', { alertsOn: false }],
  ['has no home', { homeLat: null, homeLng: null }],
  ['is suspended', { suspendedAt: new Date() }],
  ['has requested deletion', { deletionRequestedAt: new Date() }],
])('skips a user who %s', async (_description, values) => {
  await createRecipient(server, values);

  await publishSighting(server);

  expect(pushGateway.sentPushes).toEqual([]);
});

test('skips the author', async () => {
  const author = await createRecipient(server);

  await publishSighting(server, {}, author);

  expect(pushGateway.sentPushes).toEqual([]);
});

test('skips a user whom the author has blocked', async () => {
  const author = await createUser(server);
  await createBlock(server, author, await createRecipient(server));

  await publishSighting(server, {}, author);

  expect(pushGateway.sentPushes).toEqual([]);
});

test('skips a user who has blocked the author', async () => {
  const author = await createUser(server);
  await createBlock(server, await createRecipient(server), author);

  await publishSighting(server, {}, author);

  expect(pushGateway.sentPushes).toEqual([]);
});

test('sends no followers-only sighting, even to a follower', async () => {
  const author = await createUser(server);
  await createFollow(server, await createRecipient(server), author);

  await publishSighting(server, { visibility: 'followers' }, author);

  expect(pushGateway.sentPushes).toEqual([]);
});

test('sends no sighting that was deleted before the job ran', async () => {
  await createRecipient(server);

  await publishSighting(server, { status: 'deleted' });

  expect(pushGateway.sentPushes).toEqual([]);
});
