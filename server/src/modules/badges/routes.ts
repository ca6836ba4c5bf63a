import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { listBadges, markBadgeSeen } from './queries.ts';
import { badgeCodeSchema, badgeSchema } from './schemas.ts';

export const badgeRoutes = [
  defineRoute({
    operationId: 'listBadges',
    summary: "List all badges on one page, with the viewer's progress",
    method: 'get',
    path: '/badges',
    access: 'member',
    response: createPageSchema(badgeSchema),
    handler: async ({ viewer }, { database }) => ({
      items: await listBadges(database, viewer.id),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'markBadgeSeen',
    summary: 'Record that the viewer has been shown an earned badge',
    method: 'post',
    path: '/badges/{code}/seen',
    access: 'member',
    params: z.object({ code: badgeCodeSchema }),
    handler: ({ viewer, params }, dependencies) =>
      markBadgeSeen(dependencies, viewer.id, params.code),
  }),
];
