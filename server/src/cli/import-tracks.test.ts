import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { useTestDatabase } from '../../test/test-database.ts';

const databaseUrl = useTestDatabase();

test('resolves a relative path from the directory of the npm call', async () => {
  const command = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/import-tracks.ts', 'absent.geojson'],
    { env: { DATABASE_URL: databaseUrl, INIT_CWD: '/downloads' } }
  );

  await expect(command).rejects.toThrow(
    'Cannot read /downloads/absent.geojson'
  );
});
