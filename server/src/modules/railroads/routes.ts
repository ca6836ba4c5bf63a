import { z } from 'zod';

import { railcams } from '../../db/schema/railroads.ts';
import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createTextSchema } from '../../http/schemas.ts';
import { railcamSchema, railroadSchema } from './schemas.ts';
import { listRailroads } from './service.ts';

export const railroadRoutes = [
  defineRoute({
    operationId: 'listRailroads',
    summary: 'List all railroads on one page, the largest first',
    method: 'get',
    path: '/railroads',
    access: 'guest',
    query: z.object({ q: createTextSchema(100).optional() }),
    response: createPageSchema(railroadSchema),
    handler: async ({ query }, { database }) => ({
      items: await listRailroads(database, query.q),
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
      items: await database
        .select()
        .from(railcams)
        .orderBy(railcams.state, railcams.town),
      nextCursor: null,
    }),
  }),
];
