import type { RateLimit } from '../../http/rate-limiter.ts';

/** Counts new follows and blocks: each change makes another user's app reload. */
export const RELATIONSHIP_RATE_LIMIT: RateLimit = {
  name: 'change-relationship',
  maxCount: 600,
  windowSeconds: 3600,
};
