import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { and, eq, gt, sql } from 'drizzle-orm';

import { signInCodes } from '../../db/schema/sign-in.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Mail } from '../../gateways/mailer.ts';
import { hashSecret } from '../../hash-secret.ts';
import type { HttpError } from '../../http/errors.ts';
import { authErrors } from './errors.ts';
import { AUTH_LIMITS, CODES_PER_EMAIL } from './limits.ts';
import type { SignInResult } from './schemas.ts';
import { findOrCreateUser, signInUser } from './sign-in.ts';

const { codeLength, codeLifetimeMinutes, maxAttemptCount } = AUTH_LIMITS;

function hashCode(email: string, code: string): string {
  return hashSecret(`${email}:${code}`);
}

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Rollby code`,
    text: [
      `Your Rollby sign-in code is ${code}.`,
      `It works once, for the next ${codeLifetimeMinutes} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

/** Never reads `users`, so nothing shows whether `email` has an account. */
export async function sendEmailCode(
  { database, clock, logger, mailer, rateLimiter }: Dependencies,
  email: string
): Promise<void> {
  await rateLimiter.consume(CODES_PER_EMAIL, email);
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');

  // Mailing comes first, so that a failure leaves the previous code valid.
  await mailer.send(createCodeMail(email, code)).catch((error: unknown) => {
    // The message of an SMTP error can quote the recipient.
    const errorCode = error instanceof Error && 'code' in error && error.code;
    logger.error({ errorCode }, 'Sending a sign-in code failed');
    throw authErrors.create(
      'mail_unavailable',
      'The mail server did not accept the mail'
    );
  });

  const values = {
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAt: addMinutes(clock.now(), codeLifetimeMinutes),
  };
  await database
    .insert(signInCodes)
    .values({ emailHash: hashSecret(email), ...values })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: values });
}

function createExpiredError(): HttpError {
  return authErrors.create('code_expired', 'code is expired or already used');
}

export async function signInWithEmailCode(
  { database, clock }: Dependencies,
  email: string,
  code: string
): Promise<SignInResult> {
  const now = clock.now();
  const matchesEmail = eq(signInCodes.emailHash, hashSecret(email));

  // The attempt commits on its own, so that a refusal cannot roll it back.
  const [storedCode] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(matchesEmail, gt(signInCodes.expiresAt, now)))
    .returning();
  if (!storedCode) throw createExpiredError();
  if (storedCode.attemptCount > maxAttemptCount) {
    throw authErrors.create(
      'code_attempts_exceeded',
      `A code allows ${maxAttemptCount} attempts`
    );
  }
  if (storedCode.codeHash !== hashCode(email, code)) {
    throw authErrors.create('code_incorrect', 'code is incorrect');
  }

  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .delete(signInCodes)
      .where(and(matchesEmail, eq(signInCodes.codeHash, storedCode.codeHash)));
    if (!rowCount) throw createExpiredError();
    const user = await findOrCreateUser(transaction, email, now);
    return signInUser(transaction, user, now);
  });
}
