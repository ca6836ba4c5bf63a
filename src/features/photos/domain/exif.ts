import { isValid, parse } from 'date-fns';
import { z } from 'zod';

import type { Position } from '@/core/geography/position';

export interface PhotoOrigin {
  readonly takenAt: Date | null;
  readonly position: Position | null;
}

const timeTagsSchema = z.object({
  DateTimeOriginal: z.string(),
  OffsetTimeOriginal: z
    .string()
    .regex(/^[+-]\d\d:\d\d$/)
    .optional()
    .catch(undefined),
});

const positionTagsSchema = z.object({
  GPSLatitude: z.number(),
  GPSLongitude: z.number(),
  GPSLatitudeRef: z.string().optional(),
  GPSLongitudeRef: z.string().optional(),
});

/** A time without an offset is read in the device's time zone. */
function readTime(exif: unknown): Date | null {
  const tags = timeTagsSchema.safeParse(exif).data;
  if (!tags) return null;
  const { DateTimeOriginal: text, OffsetTimeOriginal: offset } = tags;
  const time = offset
    ? parse(text + offset, 'yyyy:MM:dd HH:mm:ssxxx', 0)
    : parse(text, 'yyyy:MM:dd HH:mm:ss', 0);
  return isValid(time) ? time : null;
}

/** iOS reports magnitudes with a hemisphere, and Android signed values. */
function readPosition(exif: unknown): Position | null {
  const tags = positionTagsSchema.safeParse(exif).data;
  if (!tags || (tags.GPSLatitude === 0 && tags.GPSLongitude === 0)) return null;
  return {
    lat:
      tags.GPSLatitudeRef === 'S'
        ? -Math.abs(tags.GPSLatitude)
        : tags.GPSLatitude,
    lng:
      tags.GPSLongitudeRef === 'W'
        ? -Math.abs(tags.GPSLongitude)
        : tags.GPSLongitude,
  };
}

export function readPhotoOrigin(exif: unknown): PhotoOrigin {
  return { takenAt: readTime(exif), position: readPosition(exif) };
}
