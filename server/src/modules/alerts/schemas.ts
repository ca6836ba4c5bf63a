import { z } from 'zod';

import { alertKindEnum, devicePlatformEnum } from '../../db/schema/alerts.ts';
import {
  createTextSchema,
  serialIdSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { sightingSchema } from '../sightings/schemas.ts';

/** Well above APNs and FCM tokens, and below the size limit of an index row. */
const MAX_DEVICE_TOKEN_LENGTH = 512;

export const alertSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(alertKindEnum.enumValues),
    sighting: sightingSchema.nullable(),
    /** The watched unit, or the leader of a nearby sighting. */
    locomotive: z
      .object({ railroadId: serialIdSchema, number: z.string() })
      .nullable(),
    /** From the user's home to `sighting`. */
    distanceMi: z.number().nullable(),
    sightingCount: z.int().nullable(),
    giveawayTitle: z.string().nullable(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Alert' });

export type Alert = z.infer<typeof alertSchema>;

export const deviceTokenSchema = z.object({
  token: createTextSchema(MAX_DEVICE_TOKEN_LENGTH).min(1),
  platform: z.enum(devicePlatformEnum.enumValues),
});
