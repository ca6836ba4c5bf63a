import { addDays } from 'date-fns';

import { getOnlyRow } from '../src/db/results.ts';
import { type ProposalRow, proposals } from '../src/db/schema/proposals.ts';
import { createModerator, createUser, type TestUser } from './factories.ts';
import { RAILROADS } from './railroads.ts';
import type { TestServer } from './test-server.ts';

/** Inserts a proposal directly, whatever its votes. */
export async function createProposal(
  server: TestServer,
  proposer: { id: string },
  status: ProposalRow['status']
) {
  const now = server.clock.now();
  return getOnlyRow(
    await server.database
      .insert(proposals)
      .values({
        targetType: 'locomotive',
        railroadId: RAILROADS.NS.id,
        entryKey: '8099',
        changes: { model: 'ES44AC' },
        previousValues: {},
        reason: 'Read it on the cab side.',
        proposerId: proposer.id,
        status,
        createdAt: now,
        expiresAt: addDays(now, 14),
      })
      .returning()
  );
}

/** By default, proposes the new unit NS 4000. */
export function postProposal(proposer: TestUser, body: object = {}) {
  return proposer.client.post('/proposals').send({
    targetType: 'locomotive',
    changes: { railroadId: RAILROADS.NS.id, number: '4000', model: 'AC44C6M' },
    reason: 'Read it on the cab side.',
    ...body,
  });
}

export function postVote(voter: TestUser, proposalId: string, value: number) {
  return voter.client.post(`/proposals/${proposalId}/vote`).send({ value });
}

/** Sends each of `values` at once, each from a new user. */
export async function postVotes(
  server: TestServer,
  proposalId: string,
  values: readonly number[]
) {
  const votes = await Promise.all(
    values.map(async (value) => ({ value, voter: await createUser(server) }))
  );
  return Promise.all(
    votes.map(({ voter, value }) => postVote(voter, proposalId, value))
  );
}

/** Returns the id of a proposal that has been voted into the queue. */
export async function createQueuedProposal(
  server: TestServer,
  proposer: TestUser,
  body: object = {}
): Promise<string> {
  const response = await postProposal(proposer, body).expect(201);
  const id = String(response.body.id);
  await postVotes(server, id, [1, 1, 1, 1, 1]);
  return id;
}

/** Returns the id of a proposal that a new moderator has approved. */
export async function createApprovedProposal(
  server: TestServer,
  proposer: TestUser,
  body: object = {}
): Promise<string> {
  const id = await createQueuedProposal(server, proposer, body);
  const moderator = await createModerator(server);
  await moderator.client
    .post(`/moderation/proposals/${id}/approve`)
    .expect(204);
  return id;
}
