import pg from 'pg';

import { OperatorError } from '../operator-error.ts';
import { CONNECTION_TIMEOUT_MS } from './client.ts';

function createClient(databaseUrl: string): pg.Client {
  try {
    return new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    throw new OperatorError(
      'DATABASE_URL is not a URL. Percent-encode "#", "/" and "?" in its password.'
    );
  }
}

/**
 * Runs `useClient` on one short-lived connection.
 *
 * @throws OperatorError when the URL is invalid, or the server is unreachable
 * or refuses the login.
 */
export async function withClient<Result>(
  databaseUrl: string,
  useClient: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const client = createClient(databaseUrl);
  await client.connect().catch((error: unknown) => {
    const cause =
      error instanceof pg.DatabaseError
        ? `refused the connection (${error.message})`
        : 'is unreachable';
    throw new OperatorError(
      `PostgreSQL at ${client.host}:${client.port} ${cause}. Check DATABASE_URL.`
    );
  });
  try {
    return await useClient(client);
  } finally {
    await client.end();
  }
}
