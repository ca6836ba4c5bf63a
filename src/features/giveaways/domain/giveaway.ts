import { isBefore } from 'date-fns';
import { partition, sortBy } from 'es-toolkit';

import type { Schemas } from '@/core/api/types';

export type Giveaway = Schemas['Giveaway'];

export function isFinished({ phase }: Giveaway): boolean {
  return phase === 'ended' || phase === 'closed';
}

/** Unfinished giveaways come first, by the nearest end. The rest keep their order. */
export function sortGiveaways(giveaways: readonly Giveaway[]): Giveaway[] {
  const [finished, unfinished] = partition(giveaways, isFinished);
  return [...sortBy(unfinished, ['endsAt']), ...finished];
}

function getCurrentPhase(
  { phase, startsAt, endsAt }: Giveaway,
  now: Date
): Giveaway['phase'] {
  if (phase !== 'upcoming' && phase !== 'open') return phase;
  if (!isBefore(now, endsAt)) return 'ended';
  return isBefore(now, startsAt) ? phase : 'open';
}

/** A response holds the phases at the time of its request, which may be long ago. */
export function advancePhases(
  giveaways: readonly Giveaway[],
  now: Date
): Giveaway[] {
  return giveaways.map((giveaway) => ({
    ...giveaway,
    phase: getCurrentPhase(giveaway, now),
  }));
}

export function getMissingSightingCount(giveaway: Giveaway): number {
  return Math.max(0, giveaway.minSightings - giveaway.viewerSightingCount);
}

const MANAGER_PHASE_ORDER = ['ended', 'draft', 'open', 'upcoming', 'closed'];

/** The phases that require a moderator's action, `ended` and `draft`, come first. */
export function sortManagedGiveaways(
  giveaways: readonly Giveaway[]
): Giveaway[] {
  return sortBy(giveaways, [({ phase }) => MANAGER_PHASE_ORDER.indexOf(phase)]);
}
