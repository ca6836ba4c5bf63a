import type { OperationId } from '@/core/api/types';

/** The queries that a change to a giveaway makes stale. */
export const GIVEAWAY_OPERATIONS: readonly OperationId[] = [
  'listGiveaways',
  'listManagedGiveaways',
  'getModerationCounts',
];
