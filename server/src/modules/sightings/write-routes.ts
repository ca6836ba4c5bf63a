import { defineRoute } from '../../http/define-route.ts';
import { uuidParamsSchema } from '../../http/schemas.ts';
import { createSighting } from './create.ts';
import { deleteSighting } from './delete.ts';
import { newSightingSchema, sightingPatchSchema } from './input-schemas.ts';
import { createdSightingSchema, sightingSchema } from './schemas.ts';
import { updateSighting } from './update.ts';

const WRITE_RATE_LIMIT = {
  name: 'write-sighting',
  maxCount: 600,
  windowSeconds: 3600,
};

export const sightingWriteRoutes = [
  defineRoute({
    operationId: 'createSighting',
    summary: 'Publish a sighting; a retry with the same id returns it again',
    method: 'post',
    path: '/sightings',
    access: 'member',
    rateLimit: WRITE_RATE_LIMIT,
    body: newSightingSchema,
    status: 201,
    response: createdSightingSchema,
    handler: ({ viewer, body }, dependencies) =>
      createSighting(dependencies, viewer.id, body),
  }),

  defineRoute({
    operationId: 'updateSighting',
    summary: "Edit the viewer's own sighting",
    method: 'patch',
    path: '/sightings/{id}',
    access: 'member',
    rateLimit: WRITE_RATE_LIMIT,
    params: uuidParamsSchema,
    body: sightingPatchSchema,
    response: sightingSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      updateSighting(dependencies, viewer.id, params.id, body),
  }),

  defineRoute({
    operationId: 'deleteSighting',
    summary: "Delete the viewer's own sighting and its photos",
    method: 'delete',
    path: '/sightings/{id}',
    access: 'member',
    rateLimit: WRITE_RATE_LIMIT,
    params: uuidParamsSchema,
    handler: ({ viewer, params }, dependencies) =>
      deleteSighting(dependencies, viewer.id, params.id),
  }),
];
