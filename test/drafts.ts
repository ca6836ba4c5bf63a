import {
  createDraft,
  INITIAL_DEFAULTS,
  type ValidDraft,
} from '@/features/logging/domain/draft';

import { RAILROADS } from './railroads';
import { FOSTORIA } from './sightings';

/** NS 8099, trackside at Fostoria just now. */
export function createValidDraft(values: Partial<ValidDraft> = {}): ValidDraft {
  return {
    ...createDraft('first', INITIAL_DEFAULTS, new Date()),
    railroadId: RAILROADS.NS.id,
    locomotives: [{ railroadId: null, number: '8099', isDpu: false }],
    position: FOSTORIA,
    ...values,
  };
}
