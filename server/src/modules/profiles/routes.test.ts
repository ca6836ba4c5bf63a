import { describe, expect, test } from 'vitest';

import {
  createBlock,
  createFollow,
  createSighting,
  createUser,
  FOSTORIA,
} from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { awardBadges } from '../badges/award.ts';

const server = useTestServer();

describe('GET /users/{id}', () => {
  async function getProfile(user, client = server.guest) {
    return (await client.get(`/users/${user.id}`)).body;
  }

  test('returns the public fields only', async () => {
    const user = await createUser(server, {
      handle: 'ann',
      bio: 'Trackside.',
      homeLat: FOSTORIA.lat,
      homeLng: FOSTORIA.lng,
    });

    expect(await getProfile(user)).toEqual({
      id: user.id,
      handle: 'ann',
      bio: 'Trackside.',
      avatarUrl: null,
      createdAt: '2027-01-10T18:00:00.000Z',
      isFollowed: false,
      isFollower: false,
      sightingCount: 0,
      followerCount: 0,
      followingCount: 0,
      badges: [],
    });
  });

  test('describes a follow to the follower', async () => {
    const [user, viewer] = [await createUser(server), await createUser(server)];
    await createFollow(server, viewer, user);

    expect(await getProfile(user, viewer.client)).toMatchObject({
      isFollowed: true,
      isFollower: false,
      followerCount: 1,
      followingCount: 0,
    });
  });

  test('describes a follow to the followee', async () => {
    const [user, viewer] = [await createUser(server), await createUser(server)];
    await createFollow(server, user, viewer);

    expect(await getProfile(user, viewer.client)).toMatchObject({
      isFollowed: false,
      isFollower: true,
      followerCount: 0,
      followingCount: 1,
    });
  });

  test('does not count a suspended follower', async () => {
    const user = await createUser(server);
    const suspendedAt = server.clock.now();
    await createFollow(server, await createUser(server, { suspendedAt }), user);

    expect((await getProfile(user)).followerCount).toBe(0);
  });

  test('lists the earned badges', async () => {
    const user = await createUser(server);
    await createSighting(server, user);
    await awardBadges(server.database, user.id, server.clock.now());

    expect((await getProfile(user)).badges).toEqual([
      {
        code: 'first_sighting',
        name: 'First Sighting',
        earnedAt: '2027-01-10T18:00:00.000Z',
      },
    ]);
  });

  test.each([
    ['has no handle', { handle: null }],
    ['is suspended', { suspendedAt: new Date(0) }],
    ['is pending deletion', { deletionRequestedAt: new Date(0) }],
  ])('refuses an account that %s', async (_state, values) => {
    const user = await createUser(server, values);

    expect((await getProfile(user)).code).toBe('not_found');
  });
});

describe('GET /users', () => {
  async function searchHandles(q, client = server.guest) {
    const response = await client.get('/users').query({ q });
    return response.body.items.map((user) => user.handle);
  }

  test('lists the exact match, then prefixes, then other matches', async () => {
    for (const handle of ['a_rail', 'railfan', 'Rail', 'conductor']) {
      await createUser(server, { handle });
    }

    expect(await searchHandles('RAIL')).toEqual(['Rail', 'railfan', 'a_rail']);
  });

  test('matches two characters only at the start of a handle', async () => {
    await createUser(server, { handle: 'ns_fan' });
    await createUser(server, { handle: 'fan_of_ns' });

    expect(await searchHandles('ns')).toEqual(['ns_fan']);
  });

  test('ignores a leading at sign and surrounding spaces', async () => {
    await createUser(server, { handle: 'ann' });

    expect(await searchHandles(' @ann ')).toEqual(['ann']);
  });

  test('treats an underscore as text', async () => {
    await createUser(server, { handle: 'ann_b' });
    await createUser(server, { handle: 'annab' });

    expect(await searchHandles('n_b')).toEqual(['ann_b']);
  });

  test('omits a user who has blocked the viewer', async () => {
    const viewer = await createUser(server);
    await createBlock(
      server,
      await createUser(server, { handle: 'ann' }),
      viewer
    );

    expect(await searchHandles('ann', viewer.client)).toEqual([]);
  });

  test('lists each other recent author once when q is empty', async () => {
    const viewer = await createUser(server);
    const author = await createUser(server, { handle: 'ann' });
    await createUser(server, { handle: 'bob' });
    for (const user of [viewer, author, author]) {
      await createSighting(server, user);
    }

    expect(await searchHandles('', viewer.client)).toEqual(['ann']);
  });
});
