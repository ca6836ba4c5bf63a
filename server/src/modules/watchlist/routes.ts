import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { unitParamsSchema } from '../roster/schemas.ts';
import { listWatches } from './list.ts';
import { watchSchema } from './schemas.ts';
import { unwatchLocomotive, watchLocomotive } from './watch.ts';

export const watchlistRoutes = [
  defineRoute({
    operationId: 'listWatches',
    summary: "List the user's watched locomotives on one page",
    method: 'get',
    path: '/watchlist',
    access: 'member',
    response: createPageSchema(watchSchema),
    handler: async ({ viewer }, { database }) => ({
      items: await listWatches(database, viewer.id),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'watchLocomotive',
    summary: 'Watch a locomotive, whether or not the roster has it',
    method: 'put',
    path: '/watchlist/{railroadId}/{number}',
    access: 'member',
    rateLimit: { name: 'watch', maxCount: 1000, windowSeconds: 3600 },
    params: unitParamsSchema,
    handler: ({ viewer, params }, dependencies) =>
      watchLocomotive(dependencies, viewer.id, params),
  }),

  defineRoute({
    operationId: 'unwatchLocomotive',
    summary: 'Stop watching a locomotive',
    method: 'delete',
    path: '/watchlist/{railroadId}/{number}',
    access: 'member',
    params: unitParamsSchema,
    handler: ({ viewer, params }, { database }) =>
      unwatchLocomotive(database, viewer.id, params),
  }),
];
