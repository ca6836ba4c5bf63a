import path from 'node:path';

import { z } from 'zod';

import { importCsvFile } from '../modules/roster/import/import-file.ts';
import { OperatorError } from '../operator-error.ts';
import { runDatabaseCommand } from './run-command.ts';

const argumentsSchema = z.tuple([
  z.enum(['railroads', 'roster', 'symbols', 'railcams']),
  z.string(),
]);

await runDatabaseCommand(async (database) => {
  const commandArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!commandArguments.success) {
    throw new OperatorError(`Usage: npm run import:${process.argv[2]} -- FILE`);
  }
  const [kind, file] = commandArguments.data;
  // npm runs a script in the package directory, and keeps the caller's in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', file);
  const entryCount = await importCsvFile(database, kind, filePath);
  console.log(`Imported ${entryCount} entries from ${filePath}.`);
});
