import type { Schemas } from '@/core/api/types';

/** By default, Century: locked, with 7 of 100 sightings. */
export function createBadge(
  values: Partial<Schemas['Badge']> = {}
): Schemas['Badge'] {
  return {
    code: 'century',
    name: 'Century',
    criteria: 'Log 100 sightings.',
    threshold: 100,
    progress: 7,
    earnedAt: null,
    isNew: false,
    ...values,
  };
}
