import { and, eq, gte, lte, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { proposals, votes } from '../../db/schema/proposals.ts';
import { proposalErrors } from './errors.ts';
import { PROPOSAL_LIMITS } from './limits.ts';
import {
  getProposal,
  isProposalOpen,
  lockProposal,
  proposalScore,
} from './queries.ts';
import type { Proposal, VoteValue } from './schemas.ts';

interface Vote {
  readonly proposalId: string;
  readonly userId: string;
  readonly value: VoteValue;
}

/** Queues or rejects each open proposal in `scope` that is at a threshold. */
export async function applyThresholds(
  database: Database,
  now: Date,
  scope?: SQL
): Promise<void> {
  const isOpen = and(scope, isProposalOpen(now));
  await database
    .update(proposals)
    .set({ status: 'queued' })
    .where(and(isOpen, gte(proposalScore, PROPOSAL_LIMITS.queueScore)));
  await database
    .update(proposals)
    .set({ status: 'rejected' })
    .where(and(isOpen, lte(proposalScore, PROPOSAL_LIMITS.rejectScore)));
}

async function saveVote(transaction: Database, vote: Vote): Promise<void> {
  const { proposalId, userId, value } = vote;
  await transaction
    .delete(votes)
    .where(and(eq(votes.proposalId, proposalId), eq(votes.userId, userId)));
  if (value !== 0) await transaction.insert(votes).values(vote);
}

/** Casts, changes or withdraws a vote, and returns the updated proposal. */
export function castVote(
  database: Database,
  vote: Vote,
  now: Date
): Promise<Proposal> {
  const { proposalId, userId } = vote;
  return database.transaction(async (transaction) => {
    const proposal = await lockProposal(transaction, userId, proposalId);
    if (proposal.proposerId === userId) {
      throw proposalErrors.create('own_proposal', 'The proposer cannot vote');
    }
    if (proposal.status !== 'open' || proposal.expiresAt <= now) {
      throw proposalErrors.create('voting_closed', 'The proposal is not open');
    }
    await saveVote(transaction, vote);
    await applyThresholds(transaction, now, eq(proposals.id, proposalId));
    return getProposal(transaction, { viewerId: userId, now }, proposalId);
  });
}
