import { lte } from 'drizzle-orm';
import { z } from 'zod';

import { signInCodes } from '../../db/schema/sign-in.ts';
import { defineJob, defineScheduledJob } from '../../jobs/define-job.ts';
import { providerNameSchema } from './schemas.ts';

export const deleteExpiredCodesJob = defineScheduledJob({
  name: 'delete-expired-codes',
  cron: '7 * * * *',
  async handler({ database, clock }) {
    await database
      .delete(signInCodes)
      .where(lte(signInCodes.expiresAt, clock.now()));
  },
});

/** A job of its own, so that a provider's outage cannot delay a purge. */
export const revokeIdentityJob = defineJob({
  name: 'revoke-identity',
  schema: z.object({ provider: providerNameSchema, refreshToken: z.string() }),
  async handler({ provider, refreshToken }, { identityProviders }) {
    const revoke = identityProviders.find(
      ({ name }) => name === provider
    )?.revoke;
    if (!revoke) throw new Error(`provider ${provider} is not configured`);
    await revoke(refreshToken);
  },
});
