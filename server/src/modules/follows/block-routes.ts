import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { uuidParamsSchema, uuidSchema } from '../../http/schemas.ts';
import { userSummarySchema } from '../profiles/user-summary.ts';
import { createBlock, deleteBlock, listBlockedUsers } from './blocks.ts';
import { RELATIONSHIP_RATE_LIMIT } from './limits.ts';

export const blockRoutes = [
  defineRoute({
    operationId: 'blockUser',
    summary: 'Hide two users from each other and end their follows',
    method: 'post',
    path: '/blocks',
    access: 'member',
    rateLimit: RELATIONSHIP_RATE_LIMIT,
    body: z.object({ blockedId: uuidSchema }),
    handler: ({ viewer, body }, dependencies) =>
      createBlock(dependencies, { ...body, blockerId: viewer.id }),
  }),

  defineRoute({
    operationId: 'unblockUser',
    summary: "Remove the viewer's block of a user",
    method: 'delete',
    path: '/blocks/{id}',
    access: 'member',
    params: uuidParamsSchema,
    handler: ({ viewer, params }, dependencies) =>
      deleteBlock(dependencies, { blockerId: viewer.id, blockedId: params.id }),
  }),

  defineRoute({
    operationId: 'listBlockedUsers',
    summary: 'List the users whom the viewer has blocked, the newest first',
    method: 'get',
    path: '/blocks',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
    handler: ({ viewer, query }, { database }) =>
      listBlockedUsers(database, viewer.id, query),
  }),
];
