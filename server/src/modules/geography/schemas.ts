import { z } from 'zod';

import { trackKindEnum } from '../../db/schema/geography.ts';
import {
  createNumberParameterSchema,
  latitudeSchema,
  longitudeSchema,
  serialIdSchema,
} from '../../http/schemas.ts';
import { GEOGRAPHY_LIMITS } from './limits.ts';

const { maxTrackZoom, maxTrackTileSpan } = GEOGRAPHY_LIMITS;

const latitudeParameterSchema = createNumberParameterSchema(latitudeSchema);
const longitudeParameterSchema = createNumberParameterSchema(longitudeSchema);

export const positionQuerySchema = z.object({
  lat: latitudeParameterSchema,
  lng: longitudeParameterSchema,
});

export const boundsQuerySchema = z.object({
  west: longitudeParameterSchema,
  south: latitudeParameterSchema,
  east: longitudeParameterSchema,
  north: latitudeParameterSchema,
});

export const localitySchema = z
  .object({
    locality: z.string().nullable(),
    subdivision: z.string().nullable(),
    trackRailroadId: serialIdSchema.nullable(),
    timeZone: z.string(),
  })
  .meta({ id: 'Locality' });

export const townSchema = z
  .object({
    id: serialIdSchema,
    name: z.string(),
    state: z.string(),
    lat: latitudeSchema,
    lng: longitudeSchema,
  })
  .meta({ id: 'Town' });

export const trackQuerySchema = z
  .object({
    zoom: createNumberParameterSchema(z.int().min(0).max(maxTrackZoom)),
    ...boundsQuerySchema.shape,
  })
  .refine(
    ({ zoom, west, south, east, north }) =>
      [east - west, north - south].every(
        (span) => span >= 0 && span <= (maxTrackTileSpan * 360) / 2 ** zoom
      ),
    {
      path: ['zoom'],
      error: `The bounds must span 0 to ${maxTrackTileSpan} tiles of this zoom`,
    }
  );

export const trackLineSchema = z
  .object({
    id: serialIdSchema,
    railroadId: serialIdSchema.nullable(),
    kind: z.enum(trackKindEnum.enumValues),
    polyline: z.string().describe("In Google's encoded polyline format"),
  })
  .meta({ id: 'TrackLine' });
