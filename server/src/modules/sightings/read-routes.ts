import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  timestampInputSchema,
  timestampSchema,
  uuidParamsSchema,
} from '../../http/schemas.ts';
import { listSightingChanges } from './changes.ts';
import { getSighting } from './get.ts';
import { listSightings, sightingListQuerySchema } from './list.ts';
import { sightingChangeSchema, sightingSchema } from './schemas.ts';

export const sightingReadRoutes = [
  defineRoute({
    operationId: 'listSightings',
    summary: 'List sightings, the most recently observed first',
    method: 'get',
    path: '/sightings',
    access: 'guest',
    query: sightingListQuerySchema,
    response: createPageSchema(sightingSchema),
    handler: ({ viewer, query }, dependencies) =>
      listSightings(dependencies, viewer, query),
  }),

  defineRoute({
    operationId: 'listSightingChanges',
    summary:
      'List changes and removals after `since`, the `nextSince` of an earlier response',
    method: 'get',
    path: '/sightings/changes',
    access: 'guest',
    query: pageQuerySchema.extend({ since: timestampInputSchema.optional() }),
    response: createPageSchema(sightingChangeSchema).extend({
      nextSince: timestampSchema,
      isVisibilityChanged: z
        .boolean()
        .describe(
          "A follow, a block or the viewer's suspension or reinstatement changed what the viewer may see, which `items` does not list"
        ),
    }),
    handler: ({ viewer, query }, dependencies) =>
      listSightingChanges(dependencies, viewer?.id ?? null, query),
  }),

  defineRoute({
    operationId: 'getSighting',
    summary: 'Get one sighting',
    method: 'get',
    path: '/sightings/{id}',
    access: 'guest',
    params: uuidParamsSchema,
    response: sightingSchema,
    handler: ({ viewer, params }, { database }) =>
      getSighting(database, viewer?.id ?? null, params.id),
  }),
];
