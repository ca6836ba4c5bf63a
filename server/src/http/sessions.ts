import { randomBytes } from 'node:crypto';

import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '../db/client.ts';
import { definePreparedQuery } from '../db/prepared.ts';
import { sessions, type UserRow, users } from '../db/schema/users.ts';
import { hashSecret } from '../hash-secret.ts';
import { commonErrors } from './errors.ts';

/** The signed-in user behind a request or a socket. */
export interface Viewer extends UserRow {
  readonly tokenHash: string;
}

/** @param authorization - A token, with or without the `Bearer` scheme. */
export function getTokenHash(authorization: string): string {
  return hashSecret(authorization.replace(/^Bearer /i, ''));
}

/** @returns The session token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insert(sessions)
    .values({ tokenHash: hashSecret(token), userId, createdAt: now });
  return token;
}

const getSessionUserQuery = definePreparedQuery((database) =>
  database
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session_user')
);

/**
 * @param authorization - A token, with or without the `Bearer` scheme, or
 * undefined for a guest.
 * @throws HttpError `unauthenticated` when the token has no session.
 */
export async function authenticateViewer(
  database: Database,
  authorization: string | undefined
): Promise<Viewer | null> {
  if (authorization === undefined) return null;
  const tokenHash = getTokenHash(authorization);
  const [user] = await getSessionUserQuery(database).execute({ tokenHash });
  if (!user) {
    throw commonErrors.create('unauthenticated', 'The token has no session');
  }
  return { ...user, tokenHash };
}
