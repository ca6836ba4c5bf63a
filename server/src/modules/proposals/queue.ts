import { and, eq, inArray } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import {
  type EntryValues,
  type ProposalRow,
  proposals,
} from '../../db/schema/proposals.ts';
import { locomotives, trainSymbols } from '../../db/schema/roster.ts';
import type { Page, PageQuery } from '../../http/pagination.ts';
import { awardBadges } from '../badges/award.ts';
import type { BadgeAward } from '../badges/events.ts';
import { recordModeration } from '../moderation/log.ts';
import { EMPTY_ENTRY, getDifferences, getFields } from './entry-values.ts';
import { proposalErrors } from './errors.ts';
import {
  isProposerVisible,
  listProposals,
  lockProposal,
  type ProposalViewer,
} from './queries.ts';
import type { QueuedProposal } from './schemas.ts';
import { applyChanges } from './targets.ts';

interface Decision {
  readonly proposalId: string;
  readonly moderatorId: string;
  readonly now: Date;
}

const isInQueue = and(eq(proposals.status, 'queued'), isProposerVisible(null));

export function countQueuedProposals(database: Database): Promise<number> {
  return database.$count(proposals, isInQueue);
}

async function loadCurrentEntries(
  database: Database,
  proposalIds: readonly string[]
): Promise<Map<string, EntryValues | null>> {
  const rows = await database
    .select({ id: proposals.id, locomotive: locomotives, symbol: trainSymbols })
    .from(proposals)
    .leftJoin(
      locomotives,
      and(
        eq(proposals.targetType, 'locomotive'),
        eq(locomotives.railroadId, proposals.railroadId),
        eq(locomotives.number, proposals.entryKey)
      )
    )
    .leftJoin(
      trainSymbols,
      and(
        eq(proposals.targetType, 'symbol'),
        eq(trainSymbols.railroadId, proposals.railroadId),
        eq(trainSymbols.code, proposals.entryKey)
      )
    )
    .where(inArray(proposals.id, proposalIds));
  return new Map(rows.map((row) => [row.id, row.locomotive ?? row.symbol]));
}

/** Lists the queue, oldest first, with each entry's current values. */
export async function listQueuedProposals(
  database: Database,
  viewer: ProposalViewer,
  query: PageQuery
): Promise<Page<QueuedProposal>> {
  const page = await listProposals(database, viewer, isInQueue, query, 'asc');
  const entries = await loadCurrentEntries(
    database,
    page.items.map(({ id }) => id)
  );
  const items = page.items.map((proposal) => {
    const entry = entries.get(proposal.id) ?? EMPTY_ENTRY;
    const staleValues = getDifferences(proposal.previousValues, entry);
    return {
      ...proposal,
      currentValues: pick(entry, getFields(proposal.changes)),
      isStale: getFields(staleValues).length > 0,
    };
  });
  return { ...page, items };
}

async function recordDecision(
  transaction: Database,
  { proposalId, moderatorId, now }: Decision,
  status: 'approved' | 'rejected'
): Promise<ProposalRow> {
  const proposal = await lockProposal(transaction, null, proposalId);
  if (proposal.status !== 'queued') {
    throw proposalErrors.create(
      'proposal_not_queued',
      `The proposal is ${proposal.status}, not queued`
    );
  }
  await transaction
    .update(proposals)
    .set({ status })
    .where(eq(proposals.id, proposalId));
  await recordModeration(transaction, {
    moderatorId,
    action: status === 'approved' ? 'approve_proposal' : 'reject_proposal',
    targetId: proposalId,
    targetUserId: proposal.proposerId,
    createdAt: now,
  });
  return proposal;
}

/** @returns The badges that the approval awarded to the proposer. */
export function approveProposal(
  database: Database,
  decision: Decision
): Promise<BadgeAward[]> {
  return database.transaction(async (transaction) => {
    const proposal = await recordDecision(transaction, decision, 'approved');
    await applyChanges(transaction, proposal, decision.now);
    if (!proposal.proposerId) return [];
    return awardBadges(transaction, proposal.proposerId, decision.now);
  });
}

export function rejectProposal(
  database: Database,
  decision: Decision
): Promise<void> {
  return database.transaction(async (transaction) => {
    await recordDecision(transaction, decision, 'rejected');
  });
}
