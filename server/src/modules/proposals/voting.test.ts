import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import {
  createApprovedProposal,
  postProposal,
  postVote,
  postVotes,
} from '../../../test/proposals.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { proposals } from '../../db/schema/proposals.ts';
import { users } from '../../db/schema/users.ts';
import { closeProposalsJob } from './jobs.ts';

const server = useTestServer();
let proposer;
let voter;
let proposalId;

beforeEach(async () => {
  proposer = await createUser(server);
  voter = await createUser(server);
  proposalId = (await postProposal(proposer)).body.id;
});

async function getOwnProposal() {
  return (await proposer.client.get('/proposals/mine')).body.items[0];
}

function purgeUser(user) {
  return server.database.delete(users).where(eq(users.id, user.id));
}

describe('POST /proposals/{id}/vote', () => {
  test.each([
    ['repeats', 1, 1],
    ['changes', -1, -1],
    ['withdraws', 0, 0],
  ])('counts one vote when the voter %s it', async (_name, value, score) => {
    await postVote(voter, proposalId, 1);

    const { body } = await postVote(voter, proposalId, value);

    expect(body).toMatchObject({ score, viewerVote: value });
  });

  test("refuses the proposer's vote", async () => {
    expect((await postVote(proposer, proposalId, 1)).body.code).toBe(
      'own_proposal'
    );
  });

  test.each([
    [[1, 1, 1, 1], 'open'],
    [[1, 1, 1, 1, 1], 'queued'],
    [[-1, -1], 'open'],
    [[-1, -1, -1], 'rejected'],
  ])('after the votes %j the proposal is %s', async (values, status) => {
    await postVotes(server, proposalId, values);

    expect((await getOwnProposal()).status).toBe(status);
  });

  test('queues a proposal when a withdrawn vote raises its score to +5', async () => {
    await postVote(voter, proposalId, -1);
    await postVotes(server, proposalId, [1, 1, 1, 1, 1]);

    expect((await postVote(voter, proposalId, 0)).body.status).toBe('queued');
  });

  test('closes at exactly +5 when 12 votes race', async () => {
    const responses = await postVotes(server, proposalId, Array(12).fill(1));

    expect(
      responses.filter(({ body }) => body.code === 'voting_closed')
    ).toHaveLength(7);
    expect(await getOwnProposal()).toMatchObject({
      status: 'queued',
      score: 5,
    });
  });

  test("counts one voter's concurrent votes once", async () => {
    await Promise.all(
      [1, 1, 1, 1, 1].map((value) =>
        postVote(voter, proposalId, value).expect(200)
      )
    );

    expect((await getOwnProposal()).score).toBe(1);
  });
});

describe('expiry', () => {
  test('refuses a vote after 14 days', async () => {
    server.clock.advance({ days: 14 });

    expect((await postVote(voter, proposalId, 1)).body.code).toBe(
      'voting_closed'
    );
  });

  test('shows the proposal as expired before the job runs', async () => {
    server.clock.advance({ days: 14 });

    expect((await getOwnProposal()).status).toBe('expired');
  });

  test('the job stores the expiry', async () => {
    server.clock.advance({ days: 14 });

    await closeProposalsJob.run(server.dependencies);

    expect(await server.database.select().from(proposals)).toMatchObject([
      { status: 'expired' },
    ]);
  });

  test('a queued proposal does not expire', async () => {
    await postVotes(server, proposalId, [1, 1, 1, 1, 1]);
    server.clock.advance({ days: 15 });

    await closeProposalsJob.run(server.dependencies);

    expect((await getOwnProposal()).status).toBe('queued');
  });
});

describe('a purged account', () => {
  test('no longer counts in the score', async () => {
    await postVote(voter, proposalId, 1);

    await purgeUser(voter);

    expect((await getOwnProposal()).score).toBe(0);
  });

  test('no longer keeps a proposal below the threshold', async () => {
    await postVote(voter, proposalId, -1);
    await postVotes(server, proposalId, [1, 1, 1, 1, 1]);

    await purgeUser(voter);
    await closeProposalsJob.run(server.dependencies);

    expect((await getOwnProposal()).status).toBe('queued');
  });

  test('leaves only its approved proposals, without an author', async () => {
    const changes = { railroadId: RAILROADS.UP.id, number: '1', model: 'GP9' };
    const id = await createApprovedProposal(server, proposer, { changes });

    await purgeUser(proposer);
    await closeProposalsJob.run(server.dependencies);

    expect(await server.database.select().from(proposals)).toMatchObject([
      { id, proposerId: null },
    ]);
  });
});
