import { addMinutes, isAfter, isBefore, subMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import { LIMITS } from '@/core/api/generated/limits';
import { isInServiceArea } from '@/core/geography/service-area';
import { strings as coreStrings } from '@/core/i18n/strings';
import { formatParseError } from '@/features/railroads/domain/format-parse-error';
import type { Railroad } from '@/features/railroads/domain/railroad';

import { strings } from '../strings';
import { readConsist } from './consist';
import type { Draft, ValidDraft } from './draft';

const limits = LIMITS.sightings;
const messages = strings.validation;

/** A time picker has no seconds, so the current minute counts as now. */
const FUTURE_TOLERANCE_MINUTES = 1;

/** In the order of the form, from the top. */
export const VALIDATED_FIELDS = [
  'railcamName',
  'railroadId',
  'locomotiveText',
  'symbol',
  'observedAt',
  'position',
  'note',
] as const;

interface DraftContext {
  readonly railroads: readonly Railroad[];
  /** A published sighting may keep its time, however old that is. */
  readonly publishedObservedAt?: string;
}

type ErrorMessage = string | undefined;

function checkLength(text: string, maxLength: number): ErrorMessage {
  return text.trim().length > maxLength
    ? coreStrings.tooLong(maxLength)
    : undefined;
}

function checkRailcam({ source, railcamName }: Draft): ErrorMessage {
  if (source !== 'railcam') return undefined;
  return railcamName === ''
    ? messages.railcam
    : checkLength(railcamName, limits.maxRailcamNameLength);
}

function checkConsist(draft: Draft, { railroads }: DraftContext): ErrorMessage {
  const consist = readConsist(draft, railroads);
  if (consist.isErr()) return formatParseError(consist.error);
  if (consist.value.length === 0) return messages.noLocomotives;
  return consist.value.length > limits.maxLocomotiveCount
    ? messages.tooManyLocomotives
    : undefined;
}

function checkTime(
  { observedAt }: Draft,
  { publishedObservedAt }: DraftContext
): ErrorMessage {
  const now = new Date();
  if (observedAt === publishedObservedAt) return undefined;
  if (isAfter(observedAt, addMinutes(now, FUTURE_TOLERANCE_MINUTES)))
    return messages.future;
  return isBefore(observedAt, subMinutes(now, limits.maxAgeDays * minutesInDay))
    ? messages.tooOld
    : undefined;
}

function checkPosition({ position }: Draft): ErrorMessage {
  if (!position) return messages.position;
  return isInServiceArea(position) ? undefined : messages.outsideServiceArea;
}

function checkDraft(
  draft: Draft,
  context: DraftContext
): Record<(typeof VALIDATED_FIELDS)[number], ErrorMessage> {
  return {
    railcamName: checkRailcam(draft),
    railroadId: draft.railroadId === null ? messages.railroad : undefined,
    locomotiveText: checkConsist(draft, context),
    symbol: checkLength(draft.symbol, limits.maxSymbolLength),
    observedAt: checkTime(draft, context),
    position: checkPosition(draft),
    note: checkLength(draft.note, limits.maxNoteLength),
  };
}

/** Reports every invalid field at once, and turns typed text into units. */
export function createDraftSchema(
  context: DraftContext
): z.ZodType<ValidDraft, Draft> {
  return z.custom<Draft>().transform((draft, { addIssue }) => {
    for (const [field, message] of Object.entries(checkDraft(draft, context))) {
      if (message) addIssue({ code: 'custom', path: [field], message });
    }
    const { railroadId, position } = draft;
    if (railroadId === null || position === null) return z.NEVER;
    const locomotives = readConsist(draft, context.railroads).unwrapOr([]);
    return { ...draft, railroadId, position, locomotives, locomotiveText: '' };
  });
}
