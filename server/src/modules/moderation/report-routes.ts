import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { uuidParamsSchema } from '../../http/schemas.ts';
import { createReport } from './create-report.ts';
import { dismissReport, listOpenReports } from './report-queue.ts';
import { reportInputSchema, reportSchema } from './schemas.ts';

export const reportRoutes = [
  defineRoute({
    operationId: 'createReport',
    summary: 'Report a sighting or a user',
    method: 'post',
    path: '/reports',
    access: 'member',
    rateLimit: { name: 'report', maxCount: 60, windowSeconds: 3600 },
    body: reportInputSchema,
    handler: ({ viewer, body }, dependencies) =>
      createReport(dependencies, viewer.id, body),
  }),

  defineRoute({
    operationId: 'listOpenReports',
    summary: 'List the open reports with their content, the oldest first',
    method: 'get',
    path: '/moderation/reports',
    access: 'moderator',
    query: pageQuerySchema,
    response: createPageSchema(reportSchema),
    handler: ({ query }, { database }) => listOpenReports(database, query),
  }),

  defineRoute({
    operationId: 'dismissReport',
    summary: 'Resolve a report without action',
    method: 'post',
    path: '/moderation/reports/{id}/dismiss',
    access: 'moderator',
    params: uuidParamsSchema,
    handler: ({ viewer, params }, dependencies) =>
      dismissReport(dependencies, viewer.id, params.id),
  }),
];
