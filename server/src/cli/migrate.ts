import { migrateDatabase } from '../db/migrate.ts';
import { getDatabaseUrl, runCommand } from './run-command.ts';

await runCommand(async () => {
  await migrateDatabase(getDatabaseUrl());
  console.log('The database schema is current.');
});
