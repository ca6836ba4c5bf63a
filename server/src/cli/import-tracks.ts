import { Presets, SingleBar } from 'cli-progress';

import { importTracks } from '../modules/geography/tracks/import-tracks.ts';
import { OperatorError } from '../operator-error.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const [filePath] = process.argv.slice(2);
  if (!filePath) throw new OperatorError('Usage: import:tracks -- FILE');

  const progressBar = new SingleBar(
    { format: 'Importing track {bar} {percentage}%', noTTYOutput: true },
    Presets.shades_classic
  );
  progressBar.start(1, 0);
  const { segmentCount } = await importTracks(database, filePath, (fraction) =>
    progressBar.update(fraction)
  ).finally(() => progressBar.stop());
  console.log(
    `Imported ${segmentCount.toLocaleString('en-US')} track segments.`
  );
});
