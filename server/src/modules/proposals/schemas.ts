import { z } from 'zod';

import {
  proposalStatusEnum,
  proposalTargetEnum,
} from '../../db/schema/proposals.ts';
import {
  createTextSchema,
  serialIdSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { userSummarySchema } from '../profiles/user-summary.ts';
import {
  buildYearSchema,
  fieldTextSchema,
  locomotiveNumberSchema,
  symbolCodeSchema,
} from '../roster/field-schemas.ts';
import { PROPOSAL_LIMITS } from './limits.ts';

/** Null clears the field. */
const textChangeSchema = fieldTextSchema.nullish();

const locomotiveChangesSchema = z.object({
  model: textChangeSchema,
  builder: textChangeSchema,
  buildYear: buildYearSchema.nullish(),
  scheme: textChangeSchema,
  isHeritage: z.boolean().optional(),
});

const symbolChangesSchema = z.object({
  name: textChangeSchema,
  origin: textChangeSchema,
  destination: textChangeSchema,
  trainType: textChangeSchema,
  days: textChangeSchema,
});

const proposalBaseSchema = z.object({
  targetId: serialIdSchema.nullish().meta({
    description:
      'Null for a new entry. `changes` then holds its `railroadId`, and its `number` or `code`.',
  }),
  reason: createTextSchema(PROPOSAL_LIMITS.maxReasonLength).min(
    PROPOSAL_LIMITS.minReasonLength
  ),
});

export const newProposalSchema = z
  .discriminatedUnion('targetType', [
    proposalBaseSchema.extend({
      targetType: z.literal('locomotive'),
      changes: z.strictObject({
        ...locomotiveChangesSchema.shape,
        railroadId: serialIdSchema.optional(),
        number: locomotiveNumberSchema.optional(),
      }),
    }),
    proposalBaseSchema.extend({
      targetType: z.literal('symbol'),
      changes: z.strictObject({
        ...symbolChangesSchema.shape,
        railroadId: serialIdSchema.optional(),
        code: symbolCodeSchema.optional(),
      }),
    }),
  ])
  .meta({ id: 'NewProposal' });

export type NewProposal = z.infer<typeof newProposalSchema>;

export const voteValueSchema = z
  .literal([-1, 0, 1])
  .meta({ id: 'VoteValue', description: '0 is no vote.' });

export type VoteValue = z.infer<typeof voteValueSchema>;

export const entryValuesSchema = z
  .object({ ...locomotiveChangesSchema.shape, ...symbolChangesSchema.shape })
  .meta({ id: 'EntryValues' });

export const proposalSchema = z
  .object({
    id: z.uuid(),
    targetType: z.enum(proposalTargetEnum.enumValues),
    targetId: serialIdSchema.nullable(),
    railroadId: serialIdSchema,
    entryKey: z.string().meta({ description: 'The number or the code.' }),
    changes: entryValuesSchema,
    previousValues: entryValuesSchema,
    reason: z.string(),
    proposer: userSummarySchema,
    score: z.int(),
    viewerVote: voteValueSchema,
    status: z.enum(proposalStatusEnum.enumValues),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Proposal' });

export type Proposal = z.input<typeof proposalSchema>;

export const queuedProposalSchema = proposalSchema
  .extend({
    currentValues: entryValuesSchema,
    isStale: z.boolean().meta({
      description: 'A field in `changes` has changed since it was proposed.',
    }),
  })
  .meta({ id: 'QueuedProposal' });

export type QueuedProposal = z.input<typeof queuedProposalSchema>;
