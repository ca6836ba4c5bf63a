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

/** A cached giveaway keeps the phase `open` past its end. */
export function isOpen(giveaway: Giveaway, now: Date): boolean {
  return giveaway.phase === 'open' && isBefore(now, giveaway.endsAt);
}

export function getMissingSightingCount(giveaway: Giveaway): number {
  return Math.max(0, giveaway.minSightings - giveaway.viewerSightingCount);
}

const MANAGER_PHASE_ORDER = ['ended', 'draft', 'open', 'upcoming', 'closed'];

/** Those that wait for a moderator come first. */
export function sortForManager(giveaways: readonly Giveaway[]): Giveaway[] {
  return sortBy(giveaways, [({ phase }) => MANAGER_PHASE_ORDER.indexOf(phase)]);
}
