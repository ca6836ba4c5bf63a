import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  gt,
  lte,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/results.ts';
import {
  type ProposalRow,
  proposals,
  votes,
} from '../../db/schema/proposals.ts';
import { users } from '../../db/schema/users.ts';
import { createNotFoundError } from '../../http/errors.ts';
import {
  createPage,
  getCreationCursor,
  isAfterCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { isUserVisible } from '../follows/user-visibility.ts';
import { userSummaryColumns } from '../profiles/user-summary.ts';
import type { Proposal, VoteValue } from './schemas.ts';

export interface ProposalViewer {
  /** Null for a guest. */
  readonly viewerId: string | null;
  readonly now: Date;
}

export const proposalScore = sql<number>`(
  select coalesce(sum(vote.value), 0)::integer from ${votes} vote
  where vote.proposal_id = ${proposals.id}
)`;

/** The condition that a proposal takes votes. */
export function isProposalOpen(now: Date): SQL | undefined {
  return and(eq(proposals.status, 'open'), gt(proposals.expiresAt, now));
}

/** The condition that a proposal has expired, but is still stored as open. */
export function isExpiryDue(now: Date): SQL | undefined {
  return and(eq(proposals.status, 'open'), lte(proposals.expiresAt, now));
}

/** @param viewerId - Null to disregard blocks. */
export function isProposerVisible(viewerId: string | null): SQL {
  return sql`(${proposals.proposerId} is not null
    and ${isUserVisible(proposals.proposerId, viewerId)})`;
}

export async function listProposals(
  database: Database,
  { viewerId, now }: ProposalViewer,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
  order: 'asc' | 'desc' = 'desc'
): Promise<Page<Proposal>> {
  const sortColumns = { time: proposals.createdAt, id: proposals.id };
  const rows = await database
    .select({
      ...getTableColumns(proposals),
      // The expiry job lags the deadline by minutes.
      status: sql<ProposalRow['status']>`case when ${isExpiryDue(now)}
        then 'expired' else ${proposals.status} end`,
      proposer: userSummaryColumns,
      score: proposalScore,
      viewerVote: sql<VoteValue>`coalesce((
        select vote.value from ${votes} vote
        where vote.proposal_id = ${proposals.id} and vote.user_id = ${viewerId}
      ), 0)`,
    })
    .from(proposals)
    .innerJoin(users, eq(users.id, proposals.proposerId))
    .where(and(condition, isAfterCursor(cursor, sortColumns, order)))
    .orderBy(...Object.values(sortColumns).map(order === 'asc' ? asc : desc))
    .limit(limit + 1);
  return createPage(rows, limit, getCreationCursor);
}

export async function getProposal(
  database: Database,
  viewer: ProposalViewer,
  id: string
): Promise<Proposal> {
  const page = await listProposals(database, viewer, eq(proposals.id, id), {
    limit: 1,
  });
  return getOnlyRow(page.items);
}

/**
 * Locks the proposal until the transaction ends, so that votes and decisions
 * on it apply one at a time.
 *
 * @throws HttpError `not_found` when `viewerId` may not see the proposer.
 */
export async function lockProposal(
  transaction: Database,
  viewerId: string | null,
  id: string
): Promise<ProposalRow> {
  const [proposal] = await transaction
    .select()
    .from(proposals)
    .where(and(eq(proposals.id, id), isProposerVisible(viewerId)))
    .for('update');
  if (proposal) return proposal;
  throw createNotFoundError('proposal', id);
}
