import type { RateLimit } from '../../http/rate-limiter.ts';

/** Counts new follows and blocks: each change makes another user's app reload. */
export const RELATIONSHIP_RATE_LIMIT: RateLimit = {
  name: 'relationship_changes',
  maxCount: 600,
  windowSeconds: 3600,
};
