import { and, isNull, ne } from 'drizzle-orm';

import { proposals } from '../../db/schema/proposals.ts';
import { defineScheduledJob } from '../../jobs/define-job.ts';
import { isExpiryDue } from './queries.ts';
import { applyThresholds } from './voting.ts';

/**
 * Expires proposals, and follows up on purged accounts: of their proposals only
 * the approved ones stay, and the loss of their votes can move a score to a
 * threshold.
 */
export const closeProposalsJob = defineScheduledJob({
  name: 'close-proposals',
  cron: '*/10 * * * *',
  handler: async ({ database, clock }) => {
    const now = clock.now();
    await database
      .update(proposals)
      .set({ status: 'expired' })
      .where(isExpiryDue(now));
    await database
      .delete(proposals)
      .where(
        and(isNull(proposals.proposerId), ne(proposals.status, 'approved'))
      );
    await applyThresholds(database, now);
  },
});
