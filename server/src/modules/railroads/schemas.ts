import { z } from 'zod';

import { railroadCategoryEnum } from '../../db/schema/railroads.ts';
import {
  createListParameterSchema,
  latitudeSchema,
  longitudeSchema,
  serialIdParameterSchema,
  serialIdSchema,
} from '../../http/schemas.ts';

const MAX_FILTER_RAILROAD_COUNT = 500;

export const railroadSchema = z
  .object({
    id: serialIdSchema,
    reportingMark: z.string(),
    name: z.string(),
    category: z.enum(railroadCategoryEnum.enumValues),
    parentId: serialIdSchema.nullable(),
    aliases: z.array(z.string()),
    color: z.string().nullable(),
  })
  .meta({ id: 'Railroad' });

export const railcamSchema = z
  .object({
    id: serialIdSchema,
    name: z.string(),
    town: z.string(),
    state: z.string(),
    lat: latitudeSchema,
    lng: longitudeSchema,
  })
  .meta({ id: 'Railcam' });

/** The repeatable `railroadId` query parameter. */
export const railroadFilterSchema = createListParameterSchema(
  serialIdParameterSchema,
  MAX_FILTER_RAILROAD_COUNT
).optional();
