import { z } from 'zod';

import { nestedPageQuerySchema } from '../../http/nested-pagination.ts';
import { booleanParameterSchema, timestampSchema } from '../../http/schemas.ts';
import { photoSchema } from '../photos/schemas.ts';
import { railroadFilterSchema } from '../railroads/schemas.ts';
import {
  sightingLocomotiveSchema,
  visibilitySchema,
} from '../sightings/schemas.ts';

export const galleryPhotoSchema = z
  .object({
    ...photoSchema.shape,
    sightingId: z.uuid(),
    userId: z.uuid(),
    leader: sightingLocomotiveSchema.pick({
      railroadId: true,
      reportingMark: true,
      number: true,
    }),
    locality: z.string().nullable(),
    observedAt: timestampSchema,
    visibility: visibilitySchema,
  })
  .meta({ id: 'GalleryPhoto' });

export type GalleryPhoto = z.infer<typeof galleryPhotoSchema>;

export const galleryQuerySchema = nestedPageQuerySchema.extend({
  railroadId: railroadFilterSchema,
  followingOnly: booleanParameterSchema.optional(),
});

export type GalleryQuery = z.infer<typeof galleryQuerySchema>;
