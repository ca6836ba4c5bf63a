import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { uuidParamsSchema } from '../../http/schemas.ts';
import { createDraft, deleteDraft, openDraft, updateDraft } from './drafts.ts';
import { drawGiveaway } from './draw.ts';
import { getGiveaway, listManagedGiveaways } from './queries.ts';
import { giveawayInputSchema, giveawaySchema } from './schemas.ts';

export const giveawayModeratorRoutes = [
  defineRoute({
    operationId: 'listManagedGiveaways',
    summary: 'List all giveaways, drafts included, the latest end first',
    method: 'get',
    path: '/moderation/giveaways',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(giveawaySchema),
    handler: ({ viewer, query }, dependencies) =>
      listManagedGiveaways(dependencies, viewer.id, query),
  }),

  defineRoute({
    operationId: 'getManagedGiveaway',
    summary: 'Get a giveaway of any status',
    method: 'get',
    path: '/moderation/giveaways/{id}',
    access: 'moderator',
    params: uuidParamsSchema,
    response: giveawaySchema,
    handler: ({ viewer, params }, dependencies) =>
      getGiveaway(dependencies, viewer.id, params.id),
  }),

  defineRoute({
    operationId: 'createGiveaway',
    summary: 'Create a draft',
    method: 'post',
    path: '/moderation/giveaways',
    access: 'moderator',
    body: giveawayInputSchema,
    response: giveawaySchema,
    status: 201,
    handler: async ({ viewer, body }, dependencies) => {
      const id = await createDraft(dependencies, viewer.id, body);
      return getGiveaway(dependencies, viewer.id, id);
    },
  }),

  defineRoute({
    operationId: 'updateGiveaway',
    summary: 'Replace the terms of a draft',
    method: 'put',
    path: '/moderation/giveaways/{id}',
    access: 'moderator',
    params: uuidParamsSchema,
    body: giveawayInputSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      updateDraft(
        dependencies,
        { moderatorId: viewer.id, giveawayId: params.id },
        body
      ),
  }),

  defineRoute({
    operationId: 'deleteGiveaway',
    summary: 'Delete a draft',
    method: 'delete',
    path: '/moderation/giveaways/{id}',
    access: 'moderator',
    params: uuidParamsSchema,
    handler: ({ viewer, params }, dependencies) =>
      deleteDraft(dependencies, {
        moderatorId: viewer.id,
        giveawayId: params.id,
      }),
  }),

  defineRoute({
    operationId: 'openGiveaway',
    summary: 'Publish a draft, which takes entries from startsAt to endsAt',
    method: 'post',
    path: '/moderation/giveaways/{id}/open',
    access: 'moderator',
    params: uuidParamsSchema,
    handler: ({ viewer, params }, dependencies) =>
      openDraft(dependencies, {
        moderatorId: viewer.id,
        giveawayId: params.id,
      }),
  }),

  defineRoute({
    operationId: 'drawGiveaway',
    summary: 'Draw the winner of an ended giveaway and close it',
    method: 'post',
    path: '/moderation/giveaways/{id}/draw',
    access: 'moderator',
    params: uuidParamsSchema,
    response: giveawaySchema,
    handler: async ({ viewer, params }, dependencies) => {
      await drawGiveaway(dependencies, {
        moderatorId: viewer.id,
        giveawayId: params.id,
      });
      return getGiveaway(dependencies, viewer.id, params.id);
    },
  }),
];
