import { importCatalog } from '../modules/roster/import-catalog.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const counts = Object.entries(await importCatalog(database));
  const summary = counts.map(([kind, count]) => `${count} ${kind}`);
  console.log(`Imported ${summary.join(', ')}.`);
});
