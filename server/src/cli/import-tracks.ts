import { Presets, SingleBar } from 'cli-progress';

import { importTracks } from '../modules/geography/tracks/import-tracks.ts';
import { OperatorError } from '../operator-error.ts';
import { resolveArgumentPath, runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const file = process.argv[2];
  if (!file) throw new OperatorError('Usage: npm run import:tracks -- FILE');
  const filePath = resolveArgumentPath(file);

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
