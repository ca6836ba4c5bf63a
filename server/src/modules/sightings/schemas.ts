import { z } from 'zod';

import {
  directionEnum,
  sightingStatusEnum,
  sourceEnum,
  visibilityEnum,
} from '../../db/schema/sightings.ts';
import { serialIdSchema, timestampSchema } from '../../http/schemas.ts';
import { photoSchema } from '../photos/schemas.ts';
import { userSummarySchema } from '../profiles/user-summary.ts';
import { unitDetailsSchema } from '../roster/unit-details.ts';

export const directionSchema = z
  .enum(directionEnum.enumValues)
  .meta({ id: 'Direction' });
export const sourceSchema = z.enum(sourceEnum.enumValues);
export const visibilitySchema = z.enum(visibilityEnum.enumValues);

export const sightingLocomotiveSchema = z
  .object({
    railroadId: serialIdSchema,
    reportingMark: z.string(),
    number: z.string(),
    isDpu: z.boolean(),
    ...unitDetailsSchema.shape,
  })
  .meta({ id: 'SightingLocomotive' });

export type SightingLocomotive = z.infer<typeof sightingLocomotiveSchema>;

export const sightingSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    author: userSummarySchema,
    railroadId: serialIdSchema,
    locoNumbers: z.array(z.string()),
    locomotives: z.array(sightingLocomotiveSchema),
    symbol: z.string().nullable(),
    trainSymbolId: serialIdSchema.nullable(),
    direction: directionSchema,
    source: sourceSchema,
    railcamName: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    locality: z.string().nullable(),
    subdivision: z.string().nullable(),
    timeZone: z.string(),
    observedAt: timestampSchema,
    note: z.string().nullable(),
    visibility: visibilitySchema,
    status: z.enum(sightingStatusEnum.enumValues),
    photos: z.array(photoSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Sighting' });

export type Sighting = z.infer<typeof sightingSchema>;

/** `hidden` also stands for a sighting that the recipient may no longer see. */
const tombstoneSchema = z
  .object({ id: z.uuid(), status: z.enum(['deleted', 'hidden']) })
  .meta({ id: 'SightingTombstone' });

export const sightingChangeSchema = z
  .union([sightingSchema, tombstoneSchema])
  .meta({ id: 'SightingChange' });

export type SightingChange = z.infer<typeof sightingChangeSchema>;

export const createdSightingSchema = sightingSchema
  .extend({ firstSeenLocomotives: z.array(sightingLocomotiveSchema) })
  .meta({ id: 'CreatedSighting' });

export type CreatedSighting = z.infer<typeof createdSightingSchema>;
