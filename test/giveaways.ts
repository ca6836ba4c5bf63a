import type { Schemas } from '@/core/api/types';

/** An open giveaway for which the viewer qualifies. */
export function createGiveaway(
  values: Partial<Schemas['Giveaway']> = {}
): Schemas['Giveaway'] {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    title: 'Win a steam calendar',
    description: 'Twelve months of steam.',
    rules: 'No purchase is necessary.',
    startsAt: '2020-01-01T12:00:00.000Z',
    endsAt: '2099-06-15T12:00:00.000Z',
    minSightings: 3,
    status: 'open',
    phase: 'open',
    entryCount: 4,
    hasWinner: false,
    winner: null,
    hasEntered: false,
    viewerSightingCount: 3,
    ...values,
  };
}
