import { beforeEach, describe, expect, test } from 'vitest';

import {
  createModerator,
  createSighting,
  createUser,
} from '../../../test/factories.ts';
import { listModerationItems } from '../../../test/moderation.ts';
import {
  createApprovedProposal,
  createQueuedProposal,
  postProposal,
} from '../../../test/proposals.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { createLocomotive } from '../../../test/roster.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';
import { userBadges } from '../../db/schema/badges.ts';
import { moderationLog } from '../../db/schema/moderation-log.ts';
import { locomotives, trainSymbols } from '../../db/schema/roster.ts';
import { sightings } from '../../db/schema/sightings.ts';

const server = useTestServer();
let proposer;
let moderator;

beforeEach(async () => {
  proposer = await createUser(server);
  moderator = await createModerator(server);
});

function postDecision(id, decision, user = moderator) {
  return user.client.post(`/moderation/proposals/${id}/${decision}`);
}

function listQueue() {
  return listModerationItems(moderator, 'proposals');
}

async function queueCorrection() {
  const { id } = await createLocomotive(server, {
    model: 'C40-9',
    builder: 'GE',
  });
  return createQueuedProposal(server, proposer, {
    targetId: id,
    changes: { model: 'AC44C6M' },
  });
}

function approveNewUnit(number) {
  const changes = { railroadId: RAILROADS.NS.id, number, model: 'GP9' };
  return createApprovedProposal(server, proposer, { changes });
}

function selectLocomotives() {
  return server.database.select().from(locomotives);
}

describe('GET /moderation/proposals', () => {
  test("lists a queued proposal with the entry's current values", async () => {
    const id = await queueCorrection();
    await postProposal(proposer);

    expect(await listQueue()).toMatchObject([
      { id, currentValues: { model: 'C40-9' }, isStale: false },
    ]);
  });

  test('marks a proposal stale when its field has changed since', async () => {
    await queueCorrection();
    await server.database.update(locomotives).set({ model: 'C40-9W' });

    expect(await listQueue()).toMatchObject([
      { currentValues: { model: 'C40-9W' }, isStale: true },
    ]);
  });
});

describe('approval', () => {
  test('applies the changes and keeps the other fields', async () => {
    await postDecision(await queueCorrection(), 'approve');

    expect(await selectLocomotives()).toMatchObject([
      { model: 'AC44C6M', builder: 'GE' },
    ]);
  });

  test('flags a locomotive as heritage', async () => {
    const { id: targetId } = await createLocomotive(server);
    const id = await createQueuedProposal(server, proposer, {
      targetId,
      changes: { isHeritage: true },
    });

    await postDecision(id, 'approve');

    expect(await selectLocomotives()).toMatchObject([{ isHeritage: true }]);
  });

  test('is logged', async () => {
    const id = await queueCorrection();

    await postDecision(id, 'approve');

    expect(await server.database.select().from(moderationLog)).toMatchObject([
      { action: 'approve_proposal', targetId: id },
    ]);
  });

  test('of two proposals for one new entry makes one row', async () => {
    const changes = {
      railroadId: RAILROADS.NS.id,
      number: '4000',
      scheme: 'Blue mane',
    };
    const ids = [
      await createQueuedProposal(server, proposer),
      await createQueuedProposal(server, proposer, { changes }),
    ];

    await Promise.all(ids.map((id) => postDecision(id, 'approve').expect(204)));

    expect(await selectLocomotives()).toMatchObject([
      { model: 'AC44C6M', scheme: 'Blue mane' },
    ]);
  });

  test('of a new symbol links its earlier sightings', async () => {
    await createSighting(server, proposer, { symbol: '28b-10' });
    const changes = { railroadId: RAILROADS.NS.id, code: '28B', days: 'Daily' };
    const id = await createQueuedProposal(server, proposer, {
      targetType: 'symbol',
      changes,
    });

    await postDecision(id, 'approve');

    const [symbol] = await server.database.select().from(trainSymbols);
    expect(await server.database.select().from(sightings)).toMatchObject([
      { trainSymbolId: symbol?.id },
    ]);
  });

  test('of a fifth proposal awards the Editor badge', async () => {
    const badgeCounts: number[] = [];
    for (const number of ['1', '2', '3', '4', '5']) {
      await approveNewUnit(number);
      badgeCounts.push(await server.database.$count(userBadges));
    }

    expect(badgeCounts).toEqual([0, 0, 0, 0, 1]);
  });

  test('of a fifth proposal emits badge:earned to the proposer', async () => {
    const socket = await connectSocket(server, proposer);

    for (const number of ['1', '2', '3', '4', '5'])
      await approveNewUnit(number);

    expect(await socket.waitForEvent('badge:earned')).toEqual({
      code: 'editor',
    });
  });

  test('is refused while the proposal is open', async () => {
    const { body } = await postProposal(proposer);

    expect((await postDecision(body.id, 'approve')).body.code).toBe(
      'proposal_not_queued'
    );
  });

  test('is refused without the moderator role', async () => {
    const response = await postDecision(
      await queueCorrection(),
      'approve',
      proposer
    );

    expect(response.status).toBe(403);
  });
});

describe('rejection', () => {
  test('removes the proposal from the queue', async () => {
    await postDecision(await queueCorrection(), 'reject');

    expect(await listQueue()).toEqual([]);
  });

  test('keeps the entry', async () => {
    await postDecision(await queueCorrection(), 'reject').expect(204);

    expect(await selectLocomotives()).toMatchObject([{ model: 'C40-9' }]);
  });
});

test('of two concurrent decisions, one applies', async () => {
  const id = await queueCorrection();

  const responses = await Promise.all([
    postDecision(id, 'approve'),
    postDecision(id, 'reject'),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});
