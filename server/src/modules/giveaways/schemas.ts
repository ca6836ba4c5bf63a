import { z } from 'zod';

import { giveawayStatusEnum } from '../../db/schema/giveaways.ts';
import {
  createTextSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { userSummarySchema } from '../profiles/user-summary.ts';
import { GIVEAWAY_LIMITS } from './limits.ts';

export const giveawaySchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    description: z.string(),
    rules: z.string(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    minSightings: z.int(),
    status: z.enum(giveawayStatusEnum.enumValues),
    phase: z.enum(['draft', 'upcoming', 'open', 'ended', 'closed']),
    entryCount: z.int(),
    hasWinner: z.boolean(),
    /** Also null when the viewer may not see the winner's account. */
    winner: userSummarySchema.nullable(),
    hasEntered: z.boolean(),
    /** The viewer's published sightings; 0 for a guest. */
    viewerSightingCount: z.int(),
  })
  .meta({ id: 'Giveaway' });

export type Giveaway = z.infer<typeof giveawaySchema>;

export const giveawayInputSchema = z
  .object({
    title: createTextSchema(GIVEAWAY_LIMITS.maxTitleLength).min(1),
    description: createTextSchema(GIVEAWAY_LIMITS.maxDescriptionLength).min(1),
    rules: createTextSchema(GIVEAWAY_LIMITS.maxRulesLength).min(1),
    startsAt: timestampInputSchema,
    endsAt: timestampInputSchema,
    minSightings: z.int().min(0).max(GIVEAWAY_LIMITS.maxRequiredSightings),
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
    path: ['endsAt'],
    error: 'endsAt must be later than startsAt',
  })
  .meta({ id: 'GiveawayInput' });

export type GiveawayInput = z.infer<typeof giveawayInputSchema>;
