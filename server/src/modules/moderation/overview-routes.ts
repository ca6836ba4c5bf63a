import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { getModerationCounts } from './counts.ts';
import { listModerationLog } from './log.ts';
import { moderationCountsSchema, moderationLogEntrySchema } from './schemas.ts';

export const overviewRoutes = [
  defineRoute({
    operationId: 'getModerationCounts',
    summary: 'Count what awaits a moderator',
    method: 'get',
    path: '/moderation/counts',
    access: 'moderator',
    response: moderationCountsSchema,
    handler: ({ viewer }, { database, clock }) =>
      getModerationCounts(database, viewer.id, clock.now()),
  }),

  defineRoute({
    operationId: 'listModerationLog',
    summary: "List the moderators' actions, the newest first",
    method: 'get',
    path: '/moderation/log',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(moderationLogEntrySchema),
    handler: ({ query }, { database }) => listModerationLog(database, query),
  }),
];
