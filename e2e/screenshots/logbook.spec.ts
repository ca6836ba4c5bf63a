import type { Schemas } from '@/core/api/types';

import {
  captureOfflineScreen,
  captureScreen,
  createUser,
  expect,
  FALLBACK_STATES,
  getDemoAccount,
  logSighting,
  LONG_ROSTER_TEXT,
  markFirstBadgeSeen,
  setOffline,
  test,
  testQueryStates,
  transformItems,
  transformResponse,
} from '../support';

test('logbook', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/logbook');
  await expect(page.getByText('Heritage units')).toBeVisible();
  await captureScreen(page, 'logbook');

  await captureOfflineScreen(page, 'logbook-offline');
  await setOffline(page, false);

  await page.getByRole('radio', { name: 'By model' }).click();
  await page
    .getByRole('button', { name: /^Show all/ })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'logbook-models');

  await page.getByText('First seen').nth(2).scrollIntoViewIfNeeded();
  await captureScreen(page, 'logbook-units');
});

test('logbook with the longest text', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await transformResponse<Schemas['LogbookSummary']>(
    page,
    '/logbook',
    (summary) => ({
      ...summary,
      unitCount: 24_680,
      heritageUnitCount: summary.rosterHeritageUnitCount,
      modelTotals: [
        { model: LONG_ROSTER_TEXT, unitCount: 12_340 },
        ...summary.modelTotals,
      ],
    })
  );
  await transformItems(page, '/logbook/units', (unit) => ({
    ...unit,
    model: LONG_ROSTER_TEXT,
    scheme: LONG_ROSTER_TEXT,
    sightingCount: 1234,
  }));
  await page.goto('/logbook');
  await page.getByRole('radio', { name: 'By model' }).click();
  await captureScreen(page, 'logbook-longest');
  await captureScreen(
    page,
    'logbook-longest-units',
    page.getByText('First seen').first()
  );
});

test('empty logbook', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/logbook');
  await expect(page.getByText('Your logbook is empty')).toBeVisible();
  await captureScreen(page, 'logbook-empty');
});

test('logbook without heritage units', async ({ createDevice }) => {
  const account = await createUser();
  await logSighting(account, {
    locomotives: [{ number: '9354' }],
    visibility: 'followers',
  });
  await markFirstBadgeSeen(account);
  const page = await createDevice({ account });
  await page.goto('/logbook');
  await page.getByRole('checkbox', { name: 'Heritage' }).click();
  const action = page.getByRole('button', { name: 'Open the roster' });
  await captureScreen(page, 'logbook-heritage-empty', action);
});

test('logbook without models', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await transformResponse<object>(page, '/logbook', (summary) => ({
    ...summary,
    modelTotals: [],
  }));
  await page.goto('/logbook');
  await page.getByRole('radio', { name: 'By model' }).click();
  await captureScreen(
    page,
    'logbook-models-empty',
    page.getByText(/^The roster has no model/)
  );
});

for (const { state, interceptResponse, getIndicator } of FALLBACK_STATES) {
  test(`logbook units in the ${state} state`, async ({ createDevice }) => {
    const page = await createDevice({ account: await getDemoAccount() });
    await interceptResponse(page, '/logbook/units');
    await page.goto('/logbook');
    await expect(page.getByText('Heritage units')).toBeVisible();
    await captureScreen(page, `logbook-units-${state}`, getIndicator(page));
  });
}

testQueryStates({
  name: 'logbook',
  path: '/logbook',
  apiPath: '/logbook',
  guestText: 'Sign in to continue',
});
