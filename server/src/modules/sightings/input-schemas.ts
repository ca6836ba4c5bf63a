import { uniq } from 'es-toolkit';
import { z } from 'zod';

import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  serialIdSchema,
  timestampInputSchema,
  uuidSchema,
} from '../../http/schemas.ts';
import { storageKeySchema } from '../photos/schemas.ts';
import { locomotiveNumberSchema } from '../roster/field-schemas.ts';
import { SIGHTING_LIMITS } from './limits.ts';
import { directionSchema, sourceSchema, visibilitySchema } from './schemas.ts';

/** `railroadId` is the unit's owner, and defaults to the sighting's railroad. */
const locomotiveInputSchema = z.object({
  number: locomotiveNumberSchema,
  railroadId: serialIdSchema.optional(),
  isDpu: z.boolean().optional(),
});

export type LocomotiveInput = z.infer<typeof locomotiveInputSchema>;

const sightingFieldsSchema = z.object({
  railroadId: serialIdSchema,
  locomotives: z
    .array(locomotiveInputSchema)
    .min(1)
    .max(SIGHTING_LIMITS.maxLocomotiveCount),
  symbol: createTextSchema(SIGHTING_LIMITS.maxSymbolLength).nullish(),
  direction: directionSchema,
  source: sourceSchema,
  railcamName: createTextSchema(SIGHTING_LIMITS.maxRailcamNameLength).nullish(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  observedAt: timestampInputSchema,
  note: createTextSchema(SIGHTING_LIMITS.maxNoteLength).nullish(),
  visibility: visibilitySchema,
  photoKeys: z
    .array(storageKeySchema)
    .max(SIGHTING_LIMITS.maxPhotoCount)
    .overwrite(uniq)
    .optional(),
});

export type SightingFields = z.infer<typeof sightingFieldsSchema>;

/** The client generates `id`, so that its retry returns the first result. */
export const newSightingSchema = sightingFieldsSchema
  .extend({ id: uuidSchema })
  .meta({ id: 'NewSighting' });

export type NewSighting = z.infer<typeof newSightingSchema>;

/** An absent field keeps its value. Null or empty text clears it. */
export const sightingPatchSchema = sightingFieldsSchema
  .partial()
  .meta({ id: 'SightingPatch' });

export type SightingPatch = z.infer<typeof sightingPatchSchema>;
