import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { exportSightingsCsv } from './export.ts';
import {
  logbookSummarySchema,
  logbookUnitQuerySchema,
  logbookUnitSchema,
} from './schemas.ts';
import { getLogbookSummary } from './summary.ts';
import { listLogbookUnits } from './units.ts';

export const logbookRoutes = [
  defineRoute({
    operationId: 'getLogbookSummary',
    summary: 'Count the distinct units that the viewer has logged',
    method: 'get',
    path: '/logbook',
    access: 'member',
    response: logbookSummarySchema,
    handler: ({ viewer }, { database }) =>
      getLogbookSummary(database, viewer.id),
  }),

  defineRoute({
    operationId: 'listLogbookUnits',
    summary: "List the viewer's distinct units by descending `firstSeenAt`",
    method: 'get',
    path: '/logbook/units',
    access: 'member',
    query: logbookUnitQuerySchema,
    response: createPageSchema(logbookUnitSchema),
    handler: ({ viewer, query }, { database }) =>
      listLogbookUnits(database, viewer.id, query),
  }),

  defineRoute({
    operationId: 'exportLogbook',
    summary: "Export the viewer's sightings as CSV",
    method: 'get',
    path: '/logbook/export',
    access: 'member',
    rateLimit: { name: 'export-logbook', maxCount: 60, windowSeconds: 3600 },
    response: z.string(),
    contentType: 'text/csv',
    handler: ({ viewer }, { database }) =>
      exportSightingsCsv(database, viewer.id),
  }),
];
