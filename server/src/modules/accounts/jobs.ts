import { subDays } from 'date-fns';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { identities } from '../../db/schema/sign-in.ts';
import { users } from '../../db/schema/users.ts';
import { defineJob, defineScheduledJob } from '../../jobs/define-job.ts';
import { revokeIdentityJob } from '../auth/jobs.ts';
import { purgePhotos } from '../photos/purge.ts';
import { ACCOUNT_LIMITS } from './limits.ts';

function isPurgeDue(now: Date): SQL {
  return lte(
    users.deletionRequestedAt,
    subDays(now, ACCOUNT_LIMITS.deletionDelayDays)
  );
}

/**
 * Deleting the user row cascades to most of the user's rows. Photos and
 * proposals remain for {@link purgePhotos} and `closeProposalsJob`.
 */
export const purgeAccountJob = defineJob({
  name: 'purge-account',
  schema: z.object({ userId: z.uuid() }),
  async handler({ userId }, dependencies) {
    const { database, clock, jobQueue } = dependencies;
    await database.transaction(async (transaction) => {
      // The user may have cancelled since this job was queued.
      const [user] = await transaction
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, userId), isPurgeDue(clock.now())))
        .for('update');
      if (!user) return;

      const linkedIdentities = await transaction
        .select()
        .from(identities)
        .where(eq(identities.userId, userId));
      for (const { provider, refreshToken } of linkedIdentities) {
        if (!refreshToken) continue;
        await jobQueue.enqueue(transaction, revokeIdentityJob, {
          provider,
          refreshToken,
        });
      }
      await transaction.delete(users).where(eq(users.id, userId));
    });
    await purgePhotos(dependencies);
  },
});

export const queueAccountPurgesJob = defineScheduledJob({
  name: 'queue-account-purges',
  cron: '23 * * * *',
  async handler({ database, clock, jobQueue }) {
    const dueAccounts = await database
      .select({ userId: users.id })
      .from(users)
      .where(isPurgeDue(clock.now()));
    for (const account of dueAccounts) {
      await jobQueue.enqueue(database, purgeAccountJob, account);
    }
  },
});
