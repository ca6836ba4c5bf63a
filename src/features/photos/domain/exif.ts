import { differenceInHours, isValid, parse, subHours } from 'date-fns';
import { z } from 'zod';

import type { Position } from '@/core/geography/position';

const TIME_FORMAT = 'yyyy:MM:dd HH:mm:ss';
const MAX_OFFSET_HOURS = 14;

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

const gpsTimeTagsSchema = z.object({
  GPSDateStamp: z.string(),
  GPSTimeStamp: z.string(),
});

const positionTagsSchema = z.object({
  GPSLatitude: z.number(),
  GPSLongitude: z.number(),
  GPSLatitudeRef: z.string().optional(),
  GPSLongitudeRef: z.string().optional(),
});

function parseTime(text: string, offset: string): Date {
  return parse(text + offset, `${TIME_FORMAT}XXX`, 0);
}

/** For a photo without the offset tag. The GPS tags hold the time in UTC. */
function readTimeFromGps(exif: unknown, localText: string): Date | undefined {
  const tags = gpsTimeTagsSchema.safeParse(exif).data;
  if (!tags) return undefined;
  const gpsTime = parseTime(`${tags.GPSDateStamp} ${tags.GPSTimeStamp}`, 'Z');
  const localTime = parseTime(localText, 'Z');
  // The fix can be minutes older than the photo, so it gives only the offset.
  const offsetHours = differenceInHours(localTime, gpsTime, {
    roundingMethod: 'round',
  });
  return Math.abs(offsetHours) <= MAX_OFFSET_HOURS
    ? subHours(localTime, offsetHours)
    : undefined;
}

/** Without an offset or a GPS time, the device's time zone applies. */
function readTime(exif: unknown): Date | null {
  const tags = timeTagsSchema.safeParse(exif).data;
  if (!tags) return null;
  const { DateTimeOriginal: text, OffsetTimeOriginal: offset } = tags;
  const time = offset
    ? parseTime(text, offset)
    : (readTimeFromGps(exif, text) ?? parse(text, TIME_FORMAT, 0));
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
