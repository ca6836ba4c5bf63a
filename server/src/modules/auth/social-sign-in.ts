import { and, eq, sql } from 'drizzle-orm';

import { identities } from '../../db/schema/sign-in.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import type {
  Credential,
  Identity,
  IdentityProvider,
} from '../../gateways/identity/identity-provider.ts';
import { commonErrors } from '../../http/errors.ts';
import { authErrors } from './errors.ts';
import type { SignInResult } from './schemas.ts';
import { findOrCreateUser, signInUser } from './sign-in.ts';

interface SocialCredential extends Credential {
  readonly provider: IdentityProvider['name'];
}

async function verifyCredential(
  { identityProviders, logger }: Dependencies,
  credential: SocialCredential
): Promise<Identity> {
  const provider = identityProviders.find(
    ({ name }) => name === credential.provider
  );
  if (!provider) {
    throw commonErrors.create(
      'invalid_input',
      `provider ${credential.provider} is not configured`
    );
  }
  const identity = await provider.verify(credential).catch((err: unknown) => {
    logger.error({ err, provider: provider.name }, 'Identity provider failed');
    throw commonErrors.create(
      'service_unavailable',
      `provider ${provider.name} is unavailable`
    );
  });
  if (identity) return identity;
  throw authErrors.create('credential_rejected', 'The credential is invalid');
}

/** A known subject keeps its account. A new one links by email, if it can. */
export async function signInWithProvider(
  dependencies: Dependencies,
  credential: SocialCredential
): Promise<SignInResult> {
  const { provider } = credential;
  const { subject, email, refreshToken } = await verifyCredential(
    dependencies,
    credential
  );
  const now = dependencies.clock.now();

  return dependencies.database.transaction(async (transaction) => {
    // Without the lock, concurrent first sign-ins would create two accounts.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`
    );
    const [linked] = await transaction
      .select({ user: users })
      .from(identities)
      .innerJoin(users, eq(users.id, identities.userId))
      .where(
        and(eq(identities.provider, provider), eq(identities.subject, subject))
      );
    const user =
      linked?.user ?? (await findOrCreateUser(transaction, email, now));

    await transaction
      .insert(identities)
      .values({ provider, subject, userId: user.id, refreshToken })
      .onConflictDoUpdate({
        target: [identities.provider, identities.subject],
        set: { refreshToken },
      });
    return signInUser(transaction, user, now);
  });
}
