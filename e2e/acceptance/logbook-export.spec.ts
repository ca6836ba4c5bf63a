import { readFile } from 'node:fs/promises';

import {
  createUser,
  expect,
  logSighting,
  markFirstBadgeSeen,
  test,
} from '../support';

test('the exported logbook is UTF-8 with a byte order mark and no formula', async ({
  createDevice,
}) => {
  const account = await createUser();
  await logSighting(account, { note: '=Cañon City' });
  await markFirstBadgeSeen(account);
  const page = await createDevice({ account });
  await page.goto('/logbook');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFF"Date",.*"'=Cañon City"\r\n$/s);
});
