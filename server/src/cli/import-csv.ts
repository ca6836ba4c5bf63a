import { z } from 'zod';

import { importCsvFile } from '../modules/roster/import/import-file.ts';
import { OperatorError } from '../operator-error.ts';
import { resolveArgumentPath, runDatabaseCommand } from './run-command.ts';

const argumentsSchema = z.tuple([
  z.enum(['railroads', 'roster', 'symbols']),
  z.string(),
]);

await runDatabaseCommand(async (database) => {
  const commandArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!commandArguments.success) {
    throw new OperatorError(`Usage: npm run import:${process.argv[2]} -- FILE`);
  }
  const [kind, file] = commandArguments.data;
  const filePath = resolveArgumentPath(file);
  const entryCount = await importCsvFile(database, kind, filePath);
  console.log(`Imported ${entryCount} entries from ${filePath}.`);
});
