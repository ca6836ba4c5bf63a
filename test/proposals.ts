import { addDays } from 'date-fns';

import type { Schemas } from '@/core/api/types';

import { RAILROADS } from './railroads';

/** An open correction of NS 4000 at +2, with 9 days left. */
export function createProposal(
  values: Partial<Schemas['Proposal']> = {}
): Schemas['Proposal'] {
  const now = new Date();
  return {
    id: '00000000-0000-4000-a000-000000000001',
    targetType: 'locomotive',
    targetId: 1,
    railroadId: RAILROADS.NS.id,
    entryKey: '4000',
    changes: { model: 'AC44C6M' },
    previousValues: { model: 'C40-9' },
    reason: 'Rebuilt with AC traction.',
    proposer: {
      id: '00000000-0000-4000-8000-000000000002',
      handle: 'iron_triangle',
      avatarUrl: null,
    },
    score: 2,
    viewerVote: 0,
    status: 'open',
    createdAt: addDays(now, -5).toISOString(),
    expiresAt: addDays(now, 9).toISOString(),
    ...values,
  };
}
