import { addDays, startOfHour } from 'date-fns';
import { z } from 'zod';

import { LIMITS } from '@/core/api/generated/limits';
import { strings as coreStrings } from '@/core/i18n/strings';

import { strings } from '../strings';
import type { Giveaway } from './giveaway';

const DEFAULT_DURATION_DAYS = 14;

const { form } = strings;
const {
  maxTitleLength,
  maxDescriptionLength,
  maxRulesLength,
  maxRequiredSightings,
} = LIMITS.giveaways;

function createTextSchema(
  requiredMessage: string,
  maxLength: number
): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, coreStrings.tooLong(maxLength));
}

const invalidCountMessage = form.invalidCount(maxRequiredSightings);

export const giveawayFormSchema = z
  .object({
    title: createTextSchema(form.required.title, maxTitleLength),
    description: createTextSchema(
      form.required.description,
      maxDescriptionLength
    ),
    rules: createTextSchema(form.required.rules, maxRulesLength),
    startsAt: z.iso.datetime(),
    endsAt: z.iso.datetime(),
    minSightings: z
      .string()
      .trim()
      .regex(/^\d+$/, invalidCountMessage)
      .transform(Number)
      .pipe(z.number().max(maxRequiredSightings, invalidCountMessage)),
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
    path: ['endsAt'],
    error: form.endNotAfterStart,
  });

export type GiveawayFormValues = z.input<typeof giveawayFormSchema>;
export type GiveawayFormOutput = z.output<typeof giveawayFormSchema>;

export function createFormValues(
  draft: Giveaway | undefined,
  now: Date
): GiveawayFormValues {
  const defaultStart = startOfHour(now);
  return {
    title: draft?.title ?? '',
    description: draft?.description ?? '',
    rules: draft?.rules ?? form.defaultRules,
    startsAt: draft?.startsAt ?? defaultStart.toISOString(),
    endsAt:
      draft?.endsAt ??
      addDays(defaultStart, DEFAULT_DURATION_DAYS).toISOString(),
    minSightings: String(draft?.minSightings ?? 1),
  };
}
