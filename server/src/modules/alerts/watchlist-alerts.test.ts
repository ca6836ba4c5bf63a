import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  createRecipient,
  createWatcher,
  publishSighting,
  useAlertTestServer,
  WATCHED_TRAIN,
  watchUnit,
} from '../../../test/alerts.ts';
import {
  createBlock,
  createFollow,
  createUser,
  getPositionNorthOfFostoria,
} from '../../../test/factories.ts';
import { RAILROADS } from '../../../test/railroads.ts';

const { server, pushGateway } = useAlertTestServer();

test('alerts a watcher who has no home and nearby alerts off', async () => {
  await createWatcher(server);

  await publishSighting(server, WATCHED_TRAIN);

  expect(pushGateway.sentPushes).toMatchObject([
    {
      payload: {
        title: 'Watchlist: NS 1069 eastbound',
        body: 'Fostoria, OH · just now',
      },
    },
  ]);
});

test('alerts far outside the radius', async () => {
  await watchUnit(await createRecipient(server));

  await publishSighting(server, {
    ...WATCHED_TRAIN,
    ...getPositionNorthOfFostoria(300),
  });

  expect(pushGateway.sentPushes[0].payload.body).toContain('300 mi from home');
});

test('names the watched unit when it trails as foreign power', async () => {
  await createWatcher(server);

  await publishSighting(server, {
    railroadId: RAILROADS.UP.id,
    locomotives: [
      { number: '5432' },
      { number: '1069', railroadId: RAILROADS.NS.id },
    ],
  });

  expect(pushGateway.getTitles()).toEqual(['Watchlist: NS 1069 eastbound']);
});

test("ignores another railroad's unit with the same number", async () => {
  await createWatcher(server);

  await publishSighting(server, {
    ...WATCHED_TRAIN,
    railroadId: RAILROADS.UP.id,
  });

  expect(pushGateway.sentPushes).toEqual([]);
});

test('sends one alert for a nearby train with two watched units', async () => {
  await watchUnit(await watchUnit(await createRecipient(server)), '8099');

  await publishSighting(server, {
    locomotives: [{ number: '8099' }, { number: '1069' }],
  });

  expect(pushGateway.getTitles()).toEqual(['Watchlist: NS 8099 eastbound']);
});

test.each([
  { minutes: 59, pushCount: 1 },
  { minutes: 60, pushCount: 2 },
])(
  'two sightings $minutes minutes apart send $pushCount',
  async ({ minutes, pushCount }) => {
    await createWatcher(server);
    await publishSighting(server, WATCHED_TRAIN);
    server.clock.advance({ minutes });

    await publishSighting(server, WATCHED_TRAIN);

    expect(pushGateway.sentPushes).toHaveLength(pushCount);
  }
);

test('limits each unit separately', async () => {
  await watchUnit(await createWatcher(server), '8099');
  await publishSighting(server, WATCHED_TRAIN);

  await publishSighting(server, {
    locomotives: [{ number: '1069' }, { number: '8099' }],
  });

  expect(pushGateway.getTitles()).toEqual([
    'Watchlist: NS 1069 eastbound',
    'Watchlist: NS 8099 eastbound',
  ]);
});

test('alerts when the nearby limit is reached', async () => {
  await watchUnit(await createRecipient(server));
  await Promise.all(range(6).map(() => publishSighting(server)));

  await publishSighting(server, WATCHED_TRAIN);

  expect(pushGateway.getTitles()[6]).toBe('Watchlist: NS 1069 eastbound');
});

test('does not count toward the nearby limit', async () => {
  await watchUnit(await createRecipient(server));
  await publishSighting(server, WATCHED_TRAIN);

  await Promise.all(range(6).map(() => publishSighting(server)));

  expect(pushGateway.sentPushes).toHaveLength(7);
});

test('sends nothing in quiet hours', async () => {
  server.clock.set('2027-01-10T23:00Z');
  await createWatcher(server, {
    quietStart: '22:00',
    quietEnd: '07:00',
    timeZone: 'UTC',
  });

  await publishSighting(server, WATCHED_TRAIN);

  expect(pushGateway.sentPushes).toEqual([]);
});

test('sends no followers-only sighting, even to a follower', async () => {
  const author = await createUser(server);
  await createFollow(server, await createWatcher(server), author);

  await publishSighting(
    server,
    { ...WATCHED_TRAIN, visibility: 'followers' },
    author
  );

  expect(pushGateway.sentPushes).toEqual([]);
});

test('skips a watcher whom the author has blocked', async () => {
  const author = await createUser(server);
  await createBlock(server, author, await createWatcher(server));

  await publishSighting(server, WATCHED_TRAIN, author);

  expect(pushGateway.sentPushes).toEqual([]);
});
