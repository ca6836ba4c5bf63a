import pg from 'pg';

import { OperatorError } from '../operator-error.ts';
import { CONNECTION_TIMEOUT_MS } from './client.ts';

/**
 * Runs `useClient` on one short-lived connection.
 *
 * @throws OperatorError when the server is unreachable or refuses the login.
 */
export async function withClient<Result>(
  databaseUrl: string,
  useClient: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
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
