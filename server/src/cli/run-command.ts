import path from 'node:path';

import { databaseSettingsSchema, parseSettings } from '../config.ts';
import { createDatabase, type Database } from '../db/client.ts';
import { withClient } from '../db/connect.ts';
import { requireCurrentSchema } from '../db/migrate.ts';
import { OperatorError } from '../operator-error.ts';

/** Runs an entry point, and reports an {@link OperatorError} in one line. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

export function getDatabaseUrl(): string {
  return parseSettings(databaseSettingsSchema, process.env).DATABASE_URL;
}

/** npm runs a script in the package directory, and keeps the caller's in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

/** Runs an operator command on the database at `DATABASE_URL`. */
export function runDatabaseCommand(
  command: (database: Database) => Promise<void>
): Promise<void> {
  return runCommand(() =>
    withClient(getDatabaseUrl(), async (client) => {
      await requireCurrentSchema(client);
      await command(createDatabase(client));
    })
  );
}
