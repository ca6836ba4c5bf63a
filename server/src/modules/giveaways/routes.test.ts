import { describe, expect, test } from 'vitest';

import {
  createBlock,
  createSighting,
  createUser,
} from '../../../test/factories.ts';
import {
  createGiveaway,
  createGiveawayEntry,
} from '../../../test/giveaways.ts';
import { listAllItems } from '../../../test/pages.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();

function enterGiveaway(user, giveaway) {
  return user.client.post(`/giveaways/${giveaway.id}/enter`);
}

describe('GET /giveaways', () => {
  test('omits drafts', async () => {
    await createGiveaway(server, { status: 'draft' });

    const { body } = await server.guest.get('/giveaways');

    expect(body.items).toEqual([]);
  });

  test('counts the entries of each giveaway separately', async () => {
    const user = await createUser(server);
    await createGiveaway(server, { endsAt: new Date('2027-02-01') });
    await createGiveawayEntry(server, await createGiveaway(server), user);

    const { body } = await user.client.get('/giveaways');

    expect(body.items).toMatchObject([
      { entryCount: 0, hasEntered: false },
      { entryCount: 1, hasEntered: true },
    ]);
  });

  test("counts only the viewer's published sightings", async () => {
    const user = await createUser(server);
    await createGiveaway(server);
    await createSighting(server, user);
    await createSighting(server, user, { visibility: 'followers' });
    await createSighting(server, user, { status: 'hidden' });
    await createSighting(server, user, { status: 'deleted' });
    await createSighting(server, await createUser(server));

    const { body } = await user.client.get('/giveaways');

    expect(body.items[0].viewerSightingCount).toBe(2);
  });

  test("shows a guest the winner's handle", async () => {
    const winner = await createUser(server, { handle: 'berea_ben' });
    await createGiveaway(server, { status: 'closed', winnerId: winner.id });

    const { body } = await server.guest.get('/giveaways');

    expect(body.items[0].winner.handle).toBe('berea_ben');
  });

  test('hides a winner who has blocked the viewer', async () => {
    const winner = await createUser(server);
    const viewer = await createUser(server);
    await createBlock(server, winner, viewer);
    await createGiveaway(server, {
      status: 'closed',
      winnerId: winner.id,
      hasWinner: true,
    });

    const { body } = await viewer.client.get('/giveaways');

    expect(body.items[0]).toMatchObject({ hasWinner: true, winner: null });
  });

  test('pages through giveaways with one end time', async () => {
    await createGiveaway(server);
    await createGiveaway(server);

    const items = await listAllItems(server.guest, '/giveaways', { limit: 1 });

    expect(items).toHaveLength(2);
    expect(items[1].id).not.toBe(items[0].id);
  });
});

describe('POST /giveaways/{id}/enter', () => {
  test('enters a user who has exactly minSightings', async () => {
    const user = await createUser(server);
    await createSighting(server, user);
    const giveaway = await createGiveaway(server, { minSightings: 1 });

    const { body } = await enterGiveaway(user, giveaway);

    expect(body).toMatchObject({ hasEntered: true, entryCount: 1 });
  });

  test('refuses 2 sightings when minSightings is 3', async () => {
    const user = await createUser(server);
    await createSighting(server, user);
    await createSighting(server, user);
    const giveaway = await createGiveaway(server, { minSightings: 3 });

    const { body } = await enterGiveaway(user, giveaway);

    expect(body.code).toBe('too_few_sightings');
  });

  test.each([
    [
      'before startsAt',
      { startsAt: new Date('2027-01-10T18:00:00.001Z') },
      'giveaway_not_open',
    ],
    [
      'at endsAt',
      { endsAt: new Date('2027-01-10T18:00:00Z') },
      'giveaway_not_open',
    ],
    ['after the draw', { status: 'closed' }, 'giveaway_not_open'],
    ['to a draft', { status: 'draft' }, 'not_found'],
  ])('refuses an entry %s', async (_name, values, code) => {
    const giveaway = await createGiveaway(server, values);

    const { body } = await enterGiveaway(await createUser(server), giveaway);

    expect(body.code).toBe(code);
  });

  test('accepts one of several concurrent entries by a user', async () => {
    const user = await createUser(server);
    const giveaway = await createGiveaway(server);

    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => enterGiveaway(user, giveaway))
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([
      200, 409, 409, 409,
    ]);
  });
});
