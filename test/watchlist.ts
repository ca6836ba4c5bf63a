import type { Schemas } from '@/core/api/types';

import { RAILROADS } from './railroads';

/** A watch of NS 1069. */
export function createWatch(
  values: Partial<Schemas['Watch']> = {}
): Schemas['Watch'] {
  return {
    railroadId: RAILROADS.NS.id,
    number: '1069',
    model: 'SD70ACe',
    scheme: 'Virginian',
    isHeritage: true,
    lastSighting: null,
    ...values,
  };
}
