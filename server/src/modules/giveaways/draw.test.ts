import { describe, expect, test } from 'vitest';

import {
  createBlock,
  createModerator,
  createUser,
} from '../../../test/factories.ts';
import {
  createGiveaway,
  createGiveawayEntry,
} from '../../../test/giveaways.ts';
import { listModerationItems } from '../../../test/moderation.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { alerts } from '../../db/schema/alerts.ts';
import { pickWinnerId } from './draw.ts';

const server = useTestServer();

async function createEndedGiveaway(entrants) {
  const giveaway = await createGiveaway(server, { endsAt: server.clock.now() });
  for (const entrant of entrants) {
    await createGiveawayEntry(server, giveaway, entrant);
  }
  return giveaway;
}

async function drawGiveaway({ id }) {
  const { client } = await createModerator(server);
  return client.post(`/moderation/giveaways/${id}/draw`);
}

test('closes the giveaway with an entrant as its winner', async () => {
  const entrant = await createUser(server);

  const { body } = await drawGiveaway(await createEndedGiveaway([entrant]));

  expect(body).toMatchObject({
    status: 'closed',
    hasWinner: true,
    winner: { id: entrant.id },
  });
});

describe('a winner who has blocked the moderator', () => {
  async function drawBlockingWinner() {
    const winner = await createUser(server);
    const moderator = await createModerator(server);
    await createBlock(server, winner, moderator);
    const { id } = await createEndedGiveaway([winner]);
    const { body } = await moderator.client.post(
      `/moderation/giveaways/${id}/draw`
    );
    return { winner, moderator, body };
  }

  test("is named in the draw's response", async () => {
    const { winner, body } = await drawBlockingWinner();

    expect(body.winner).toMatchObject({ id: winner.id });
  });

  test("is named in the moderator's list", async () => {
    const { winner, moderator } = await drawBlockingWinner();

    expect(await listModerationItems(moderator, 'giveaways')).toMatchObject([
      { winner: { id: winner.id } },
    ]);
  });
});

test('alerts the winner', async () => {
  const entrant = await createUser(server);

  await drawGiveaway(await createEndedGiveaway([entrant]));

  expect(await server.database.select().from(alerts)).toMatchObject([
    { userId: entrant.id, giveawayTitle: 'Win a steam calendar' },
  ]);
});

test('closes a giveaway with no entries without a winner', async () => {
  const { body } = await drawGiveaway(await createEndedGiveaway([]));

  expect(body).toMatchObject({ status: 'closed', hasWinner: false });
});

test.each(['suspendedAt', 'deletionRequestedAt'])(
  'skips an entrant with %s',
  async (column) => {
    const entrant = await createUser(server, { [column]: server.clock.now() });

    const { body } = await drawGiveaway(await createEndedGiveaway([entrant]));

    expect(body.hasWinner).toBe(false);
  }
);

test('refuses a draw before the end', async () => {
  const { body } = await drawGiveaway(await createGiveaway(server));

  expect(body.code).toBe('giveaway_not_ended');
});

test('accepts one of several concurrent draws', async () => {
  const giveaway = await createEndedGiveaway([await createUser(server)]);

  const responses = await Promise.all(
    [1, 2, 3].map(() => drawGiveaway(giveaway))
  );

  expect(responses.map(({ body }) => body.code).toSorted()).toEqual([
    'giveaway_already_drawn',
    'giveaway_already_drawn',
    undefined,
  ]);
});

test('can pick every entrant', async () => {
  const entrants = await Promise.all([1, 2, 3].map(() => createUser(server)));
  const { id } = await createEndedGiveaway(entrants);

  // 100 uniform picks miss one of 3 entrants with a probability of 7e-18.
  const winnerIds = await Promise.all(
    Array.from({ length: 100 }, () => pickWinnerId(server.database, id))
  );

  expect(new Set(winnerIds)).toEqual(new Set(entrants.map((user) => user.id)));
});
