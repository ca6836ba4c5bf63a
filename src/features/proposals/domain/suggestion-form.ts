import { pick } from 'es-toolkit';
import { z } from 'zod';

import { LIMITS } from '@/core/api/generated/limits';
import type { Schemas } from '@/core/api/types';
import { strings as coreStrings } from '@/core/i18n/strings';

import { strings } from '../strings';
import { ENTRY_FIELDS, type EntryValues, type SuggestionTarget } from './entry';

const { maxFieldLength, minBuildYear, maxBuildYear } = LIMITS.roster;
const { minReasonLength, maxReasonLength } = LIMITS.proposals;
const MAX_KEY_LENGTHS = {
  locomotive: LIMITS.roster.maxNumberLength,
  symbol: LIMITS.roster.maxCodeLength,
};

const textSchema = z
  .string()
  .trim()
  .max(maxFieldLength, coreStrings.tooLong(maxFieldLength))
  .transform((text) => text || null);

const yearError = strings.form.invalidYear(minBuildYear, maxBuildYear);

const formSchema = z.object({
  railroadId: z
    .number()
    .nullable()
    .pipe(z.number(strings.form.railroadMissing)),
  entryKey: z
    .string()
    .overwrite((key) => key.replace(/[\s#-]/g, ''))
    .toUpperCase(),
  model: textSchema,
  builder: textSchema,
  buildYear: z
    .string()
    .transform((text) => (text.trim() ? Number(text) : null))
    .pipe(
      z
        .int(yearError)
        .min(minBuildYear, yearError)
        .max(maxBuildYear, yearError)
        .nullable()
    ),
  scheme: textSchema,
  isHeritage: z.boolean(),
  name: textSchema,
  origin: textSchema,
  destination: textSchema,
  trainType: textSchema,
  days: textSchema,
  reason: z
    .string()
    .trim()
    .min(minReasonLength, strings.form.reasonTooShort(minReasonLength))
    .max(maxReasonLength, coreStrings.tooLong(maxReasonLength)),
});

export type FormInput = z.input<typeof formSchema>;
export type FormOutput = z.output<typeof formSchema>;

/** A road number is shorter than a symbol's code. */
export function createFormSchema({
  targetType,
}: SuggestionTarget): z.ZodType<FormOutput, FormInput> {
  const maxLength = MAX_KEY_LENGTHS[targetType];
  return formSchema.extend({
    entryKey: formSchema.shape.entryKey.regex(
      new RegExp(`^[A-Z0-9]{1,${maxLength}}$`),
      strings.form.invalidKey(maxLength)
    ),
  });
}

export function createDefaultValues(
  target: SuggestionTarget,
  entry: EntryValues
): FormInput {
  return {
    railroadId: target.railroadId ?? null,
    entryKey: target.entryKey ?? '',
    model: entry.model ?? '',
    builder: entry.builder ?? '',
    buildYear: String(entry.buildYear ?? ''),
    scheme: entry.scheme ?? '',
    isHeritage: entry.isHeritage ?? false,
    name: entry.name ?? '',
    origin: entry.origin ?? '',
    destination: entry.destination ?? '',
    trainType: entry.trainType ?? '',
    days: entry.days ?? '',
    reason: '',
  };
}

/** Returns null when `values` changes no field of `entry`. */
export function createProposal(
  { targetType, targetId }: SuggestionTarget,
  entry: EntryValues,
  values: FormOutput
): Schemas['NewProposal'] | null {
  const changedFields = ENTRY_FIELDS[targetType].filter(
    (field) => (values[field] || null) !== (entry[field] || null)
  );
  if (changedFields.length === 0) return null;
  const { railroadId, entryKey, reason } = values;
  const changes = { ...pick(values, changedFields), railroadId };
  return targetType === 'locomotive'
    ? {
        targetType,
        targetId,
        reason,
        changes: { ...changes, number: entryKey },
      }
    : { targetType, targetId, reason, changes: { ...changes, code: entryKey } };
}
