import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { listGalleryPhotos } from './list.ts';
import { galleryPhotoSchema, galleryQuerySchema } from './schemas.ts';

export const galleryRoutes = [
  defineRoute({
    operationId: 'listGalleryPhotos',
    summary: 'List sighting photos, the most recently observed first',
    method: 'get',
    path: '/gallery',
    access: 'guest',
    query: galleryQuerySchema,
    response: createPageSchema(galleryPhotoSchema),
    handler: ({ viewer, query }, { database }) =>
      listGalleryPhotos(database, viewer?.id ?? null, query),
  }),
];
