import { importCatalog } from '../modules/roster/import-catalog.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const entryCounts = Object.entries(await importCatalog(database));
  const summary = entryCounts.map(
    ([kind, entryCount]) => `${entryCount} ${kind}`
  );
  console.log(`Imported ${summary.join(', ')}.`);
});
