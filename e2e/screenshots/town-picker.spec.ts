import {
  captureOfflineScreen,
  captureScreen,
  createUser,
  expect,
  FALLBACK_STATES,
  test,
} from '../support';

test('town picker', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/settings/home');
  await page.getByRole('button', { name: 'Find a town' }).click();
  await expect(page.getByText('Which town?')).toBeVisible();
  await captureScreen(page, 'town-picker-prompt');

  await page.getByRole('searchbox').fill('spring');
  await expect(page.getByText('Springfield, MO')).toBeVisible();
  await captureScreen(page, 'town-picker');

  await page.getByRole('button', { name: 'Springfield, MO' }).click();
  await expect(
    page.getByRole('button', { name: 'Save home location' })
  ).toBeEnabled();
  await captureScreen(page, 'town-picker-chosen');

  await page.getByRole('button', { name: 'Find a town' }).click();
  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('No town matches')).toBeVisible();
  await captureScreen(page, 'town-picker-empty');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await captureOfflineScreen(page, 'town-picker-offline');
});

test('town picker with the longest name', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/settings/home');
  await page.getByRole('button', { name: 'Find a town' }).click();
  await page.getByRole('searchbox').fill('leisure');
  const town = page.getByText('Leisure Village West-Pine Lake Park');
  await captureScreen(page, 'town-picker-longest', town);
});

for (const { state, interceptResponse, getIndicator } of FALLBACK_STATES) {
  test(`town picker in the ${state} state`, async ({ createDevice }) => {
    const page = await createDevice({ account: await createUser() });
    await page.goto('/settings/home');
    await interceptResponse(page, '/towns');
    await page.getByRole('button', { name: 'Find a town' }).click();
    await page.getByRole('searchbox').fill('spring');
    await expect(getIndicator(page)).toBeVisible();
    await captureScreen(page, `town-picker-${state}`);
  });
}
