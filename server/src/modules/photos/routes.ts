import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { PHOTO_LIMITS } from './limits.ts';
import { readPhoto } from './read.ts';
import { photoSchema, photoSizeSchema, storageKeySchema } from './schemas.ts';
import { storePhoto } from './store.ts';

export const photoRoutes = [
  defineRoute({
    operationId: 'uploadPhoto',
    summary: 'Upload a JPEG for a sighting, an avatar or a message',
    method: 'post',
    path: '/photos',
    access: 'member',
    rateLimit: { name: 'upload-photo', maxCount: 600, windowSeconds: 3600 },
    maxUploadBytes: PHOTO_LIMITS.maxUploadBytes,
    body: z.object({ file: z.file() }),
    status: 201,
    response: photoSchema,
    handler: async ({ viewer, body }, dependencies) =>
      storePhoto(
        dependencies,
        viewer.id,
        Buffer.from(await body.file.arrayBuffer())
      ),
  }),

  defineRoute({
    operationId: 'getPhoto',
    summary: 'Download a photo that the viewer may see',
    method: 'get',
    path: '/photos/{storageKey}',
    access: 'guest',
    params: z.object({ storageKey: storageKeySchema }),
    query: z.object({ size: photoSizeSchema.default('full') }),
    contentType: 'image/jpeg',
    cacheControl: 'private, max-age=3600',
    response: z.instanceof(Buffer),
    handler: ({ viewer, params, query }, dependencies) =>
      readPhoto(dependencies, viewer, params.storageKey, query.size),
  }),
];
