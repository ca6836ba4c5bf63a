import { z } from 'zod';

import { moderationActionEnum } from '../../db/schema/moderation-log.ts';
import { reportStatusEnum } from '../../db/schema/reports.ts';
import { roleEnum } from '../../db/schema/users.ts';
import {
  createTextSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.ts';
import { userSummarySchema } from '../profiles/user-summary.ts';
import { sightingSchema } from '../sightings/schemas.ts';
import { MODERATION_LIMITS } from './limits.ts';

export const reportInputSchema = z
  .object({
    sightingId: uuidSchema.optional(),
    userId: uuidSchema.optional(),
    reason: createTextSchema(MODERATION_LIMITS.maxReasonLength).min(1),
  })
  .refine(
    (input) =>
      (input.sightingId === undefined) !== (input.userId === undefined),
    'Exactly one of sightingId and userId is required'
  );

export type ReportInput = z.infer<typeof reportInputSchema>;

export const moderatedUserSchema = userSummarySchema
  .extend({
    bio: z.string(),
    role: z.enum(roleEnum.enumValues),
    suspendedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'ModeratedUser' });

export type ModeratedUser = z.infer<typeof moderatedUserSchema>;

export const reportSchema = z
  .object({
    id: z.uuid(),
    reason: z.string(),
    status: z.enum(reportStatusEnum.enumValues),
    reporterId: z.uuid(),
    reporterHandle: z.string().nullable(),
    /** The reported user, or the author of the reported sighting. */
    user: moderatedUserSchema,
    sightingId: z.uuid().nullable(),
    /** Also null when its author has deleted it. */
    sighting: sightingSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Report' });

export type Report = z.infer<typeof reportSchema>;

export const moderationCountsSchema = z
  .object({
    unreadThreadCount: z.int(),
    queuedProposalCount: z.int(),
    openReportCount: z.int(),
    awaitingDrawCount: z.int(),
  })
  .meta({ id: 'ModerationCounts' });

export type ModerationCounts = z.infer<typeof moderationCountsSchema>;

export const moderationLogEntrySchema = z
  .object({
    id: z.uuid(),
    action: z.enum(moderationActionEnum.enumValues),
    /** Null once the moderator's account is purged. */
    moderatorHandle: z.string().nullable(),
    targetId: z.string(),
    targetUserHandle: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ModerationLogEntry' });

export type ModerationLogEntry = z.infer<typeof moderationLogEntrySchema>;
