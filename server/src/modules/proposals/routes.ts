import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { proposals } from '../../db/schema/proposals.ts';
import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { uuidParamsSchema } from '../../http/schemas.ts';
import { emitBadgeAwards } from '../badges/events.ts';
import { createProposal } from './create.ts';
import { isProposalOpen, isProposerVisible, listProposals } from './queries.ts';
import {
  approveProposal,
  listQueuedProposals,
  rejectProposal,
} from './queue.ts';
import {
  newProposalSchema,
  proposalSchema,
  queuedProposalSchema,
  voteValueSchema,
} from './schemas.ts';
import { castVote } from './voting.ts';

export const proposalRoutes = [
  defineRoute({
    operationId: 'listOpenProposals',
    summary: 'List the proposals that take votes, newest first',
    method: 'get',
    path: '/proposals',
    access: 'guest',
    query: pageQuerySchema,
    response: createPageSchema(proposalSchema),
    handler: ({ viewer, query }, { database, clock }) => {
      const viewerId = viewer?.id ?? null;
      const now = clock.now();
      const condition = and(isProposalOpen(now), isProposerVisible(viewerId));
      return listProposals(database, { viewerId, now }, condition, query);
    },
  }),

  defineRoute({
    operationId: 'listOwnProposals',
    summary: "List the viewer's proposals in any status, newest first",
    method: 'get',
    path: '/proposals/mine',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(proposalSchema),
    handler: ({ viewer, query }, { database, clock }) =>
      listProposals(
        database,
        { viewerId: viewer.id, now: clock.now() },
        eq(proposals.proposerId, viewer.id),
        query
      ),
  }),

  defineRoute({
    operationId: 'createProposal',
    summary: 'Propose a correction or a new entry',
    method: 'post',
    path: '/proposals',
    access: 'member',
    rateLimit: { name: 'create-proposal', maxCount: 120, windowSeconds: 3600 },
    body: newProposalSchema,
    response: proposalSchema,
    status: 201,
    handler: ({ viewer, body }, { database, clock }) =>
      createProposal(database, viewer.id, body, clock.now()),
  }),

  defineRoute({
    operationId: 'castVote',
    summary: 'Cast, change or withdraw a vote',
    method: 'post',
    path: '/proposals/{id}/vote',
    access: 'member',
    rateLimit: { name: 'cast-vote', maxCount: 1200, windowSeconds: 3600 },
    params: uuidParamsSchema,
    body: z.object({ value: voteValueSchema }),
    response: proposalSchema,
    handler: ({ viewer, params, body }, { database, clock }) =>
      castVote(
        database,
        { proposalId: params.id, userId: viewer.id, value: body.value },
        clock.now()
      ),
  }),

  defineRoute({
    operationId: 'listQueuedProposals',
    summary: 'List the proposals that await a decision, oldest first',
    method: 'get',
    path: '/moderation/proposals',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(queuedProposalSchema),
    handler: ({ viewer, query }, { database, clock }) =>
      listQueuedProposals(
        database,
        { viewerId: viewer.id, now: clock.now() },
        query
      ),
  }),

  defineRoute({
    operationId: 'approveProposal',
    summary: 'Apply a queued proposal to the roster',
    method: 'post',
    path: '/moderation/proposals/{id}/approve',
    access: 'moderator',
    params: uuidParamsSchema,
    async handler({ viewer, params }, { database, clock, realtime }) {
      const awards = await approveProposal(database, {
        proposalId: params.id,
        moderatorId: viewer.id,
        now: clock.now(),
      });
      emitBadgeAwards(realtime, awards);
    },
  }),

  defineRoute({
    operationId: 'rejectProposal',
    summary: 'Reject a queued proposal',
    method: 'post',
    path: '/moderation/proposals/{id}/reject',
    access: 'moderator',
    params: uuidParamsSchema,
    handler: ({ viewer, params }, { database, clock }) =>
      rejectProposal(database, {
        proposalId: params.id,
        moderatorId: viewer.id,
        now: clock.now(),
      }),
  }),
];
