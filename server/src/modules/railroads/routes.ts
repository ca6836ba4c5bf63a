import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { listRailcams, listRailroads } from './queries.ts';
import { railcamSchema, railroadSchema } from './schemas.ts';

export const railroadRoutes = [
  defineRoute({
    operationId: 'listRailroads',
    summary: 'List all railroads on one page, by category, subsidiaries last',
    method: 'get',
    path: '/railroads',
    access: 'guest',
    response: createPageSchema(railroadSchema),
    handler: async (_input, { database }) => ({
      items: await listRailroads(database),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'listRailcams',
    summary: 'List all railcams on one page',
    method: 'get',
    path: '/railcams',
    access: 'guest',
    response: createPageSchema(railcamSchema),
    handler: async (_input, { database }) => ({
      items: await listRailcams(database),
      nextCursor: null,
    }),
  }),
];
