import { compact } from 'es-toolkit';
import { z } from 'zod';

import { LIMITS } from '@/core/api/generated/limits';
import { strings as coreStrings } from '@/core/i18n/strings';

import { strings } from '../strings';

/** The chosen reason precedes the details in the one text that is sent. */
const MAX_CHOICE_LENGTH = 50;

export const MAX_DETAILS_LENGTH =
  LIMITS.moderation.maxReasonLength - MAX_CHOICE_LENGTH;

export const reportFormSchema = z
  .object({
    choice: z.string().min(1, strings.report.reasonRequired),
    details: z
      .string()
      .trim()
      .max(MAX_DETAILS_LENGTH, coreStrings.tooLong(MAX_DETAILS_LENGTH)),
  })
  .refine(
    ({ choice, details }) =>
      choice !== strings.report.otherReason || details !== '',
    { path: ['details'], error: strings.report.detailsRequired }
  );

export type ReportFormValues = z.infer<typeof reportFormSchema>;

export function formatReason({ choice, details }: ReportFormValues): string {
  return compact([choice, details]).join(': ');
}
