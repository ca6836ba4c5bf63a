import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { uuidParamsSchema } from '../../http/schemas.ts';
import { enterGiveaway } from './entry.ts';
import { getGiveaway, listGiveaways } from './queries.ts';
import { giveawaySchema } from './schemas.ts';

export const giveawayRoutes = [
  defineRoute({
    operationId: 'listGiveaways',
    summary: 'List open and closed giveaways, the latest end first',
    method: 'get',
    path: '/giveaways',
    access: 'guest',
    query: pageQuerySchema,
    response: createPageSchema(giveawaySchema),
    handler: ({ viewer, query }, dependencies) =>
      listGiveaways(dependencies, viewer?.id ?? null, query),
  }),

  defineRoute({
    operationId: 'enterGiveaway',
    summary: 'Enter an open giveaway',
    method: 'post',
    path: '/giveaways/{id}/enter',
    access: 'member',
    params: uuidParamsSchema,
    response: giveawaySchema,
    handler: async ({ viewer, params }, dependencies) => {
      await enterGiveaway(dependencies, viewer.id, params.id);
      return getGiveaway(dependencies, viewer.id, params.id);
    },
  }),
];
