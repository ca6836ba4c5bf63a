import { isNumber } from 'es-toolkit';
import { z } from 'zod';

import { roleEnum, themeEnum } from '../../db/schema/users.ts';
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { isInServiceArea } from '../geography/service-area.ts';
import { storageKeySchema } from '../photos/schemas.ts';
import { ACCOUNT_LIMITS } from './limits.ts';

const themeSchema = z.enum(themeEnum.enumValues);

export const currentUserSchema = z
  .object({
    id: z.uuid(),
    email: z.string().nullable(),
    handle: z.string().nullable(),
    /** A path on this API. */
    avatarUrl: z.string().nullable(),
    bio: z.string(),
    homeLat: latitudeSchema.nullable(),
    homeLng: longitudeSchema.nullable(),
    alertsOn: z.boolean(),
    alertRadiusMi: z.int(),
    quietStart: z.string().nullable(),
    quietEnd: z.string().nullable(),
    timeZone: z.string(),
    theme: themeSchema,
    role: z.enum(roleEnum.enumValues),
    suspendedAt: timestampSchema.nullable(),
    deletionRequestedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'CurrentUser' });

export type CurrentUser = z.infer<typeof currentUserSchema>;

function isTimeZoneName(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    // Newer runtimes also accept an offset, which has no daylight saving rules.
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}

/** Both values are set, both are null, or both are absent. */
function isConsistentPair(first: unknown, second: unknown): boolean {
  return typeof first === typeof second;
}

const timeOfDaySchema = z.iso.time({ precision: z.TimePrecision.Minute });

export const userChangesSchema = z
  .object({
    handle: z
      .string()
      .trim()
      .min(ACCOUNT_LIMITS.minHandleLength)
      .max(ACCOUNT_LIMITS.maxHandleLength)
      .regex(new RegExp(ACCOUNT_LIMITS.handlePattern)),
    bio: createTextSchema(ACCOUNT_LIMITS.maxBioLength),
    avatarKey: storageKeySchema.nullable(),
    homeLat: latitudeSchema.nullable(),
    homeLng: longitudeSchema.nullable(),
    alertsOn: z.boolean(),
    alertRadiusMi: z
      .int()
      .min(ACCOUNT_LIMITS.minAlertRadiusMi)
      .max(ACCOUNT_LIMITS.maxAlertRadiusMi),
    quietStart: timeOfDaySchema.nullable(),
    quietEnd: timeOfDaySchema.nullable(),
    timeZone: z.string().refine(isTimeZoneName, 'Expected an IANA time zone'),
    theme: themeSchema,
  })
  .partial()
  .refine((changes) => isConsistentPair(changes.homeLat, changes.homeLng), {
    path: ['homeLat'],
    error: 'homeLat and homeLng must change together',
  })
  .refine(
    ({ homeLat: lat, homeLng: lng }) =>
      !isNumber(lat) || !isNumber(lng) || isInServiceArea({ lat, lng }),
    {
      path: ['homeLat'],
      error: 'The home location is outside the service area',
    }
  )
  .refine((changes) => isConsistentPair(changes.quietStart, changes.quietEnd), {
    path: ['quietStart'],
    error: 'quietStart and quietEnd must change together',
  })
  .meta({ id: 'CurrentUserChanges' });

export type UserChanges = z.infer<typeof userChangesSchema>;
