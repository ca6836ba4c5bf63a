import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns';

import {
  captureScreen,
  createUser,
  expect,
  failResponse,
  forwardResponse,
  logSighting,
  LONG_LOCALITY,
  LONG_SIGHTING_TEXT,
  markFirstBadgeSeen,
  setOffline,
  SIGHTING_PATH,
  test,
  testQueryStates,
  transformResponse,
  uploadPhoto,
} from '../support';

test('edit form', async ({ createDevice }) => {
  const account = await createUser();
  const id = await logSighting(account, {
    symbol: '21M',
    observedAt: subDays(new Date(), 2).toISOString(),
    photoKeys: [await uploadPhoto(account)],
  });
  await markFirstBadgeSeen(account);
  const page = await createDevice({ account });
  await page.goto(`/log?sightingId=${id}`);
  await expect(page.getByLabel('Symbol')).toHaveValue('21M');
  await captureScreen(page, 'log-edit');

  // A phone has the form's thumbnail in its image cache.
  await forwardResponse(page, /^\/photos\//);
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByText('Pending edit').click();
  await captureScreen(page, 'outbox-edit');

  await failResponse(page, SIGHTING_PATH, {
    status: 403,
    code: 'sighting_hidden',
  });
  await setOffline(page, false);
  await expect(page.getByText('A moderator hid this sighting.')).toBeVisible();
  await captureScreen(page, 'outbox-edit-refused');
});

test('edit form with the longest text', async ({ createDevice }) => {
  const account = await createUser();
  const id = await logSighting(account, {
    visibility: 'followers',
    source: 'railcam',
    ...LONG_SIGHTING_TEXT,
    observedAt: subDays(new Date(), 2).toISOString(),
  });
  await markFirstBadgeSeen(account);
  const page = await createDevice({ account });
  await transformResponse<object>(page, '/locality', (body) => ({
    ...body,
    locality: LONG_LOCALITY,
  }));
  await page.goto(`/log?sightingId=${id}`);
  await expect(page.getByText(/^Depot museum/)).toBeVisible();
  await captureScreen(page, 'log-longest');
  await captureScreen(
    page,
    'log-longest-time',
    page.getByRole('button', { name: /Change time/ })
  );
  await captureScreen(
    page,
    'log-longest-location',
    page.getByRole('button', { name: 'Take a photo' })
  );
  await captureScreen(page, 'log-longest-note', page.getByLabel('Note'));
});

testQueryStates({
  name: 'log-edit',
  path: `/log?sightingId=${randomUUID()}`,
  apiPath: SIGHTING_PATH,
});

test('edit form of a missing sighting', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto(`/log?sightingId=${randomUUID()}`);
  await expect(page.getByText('This sighting isn’t available')).toBeVisible();
  await captureScreen(page, 'log-edit-missing');
});
