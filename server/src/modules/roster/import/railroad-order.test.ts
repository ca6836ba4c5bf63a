import { expect, test } from 'vitest';

import { useTestServer } from '../../../../test/test-server.ts';
import { IMPORTERS } from './importers.ts';

const server = useTestServer();

test('imported railroads are listed in file order when their empty cells differ', async () => {
  const lines = [
    'reporting_mark,name,color',
    'AA,First Valley,#112233',
    'BB,Second Valley,',
    'CC,Third Valley,#445566',
  ];
  await IMPORTERS.railroads(
    server.database,
    Buffer.from(lines.join('\n')),
    server.clock.now()
  );

  const response = await server.guest.get('/railroads').query({ q: 'Valley' });

  expect(response.body.items).toMatchObject([
    { reportingMark: 'AA' },
    { reportingMark: 'BB' },
    { reportingMark: 'CC' },
  ]);
});
