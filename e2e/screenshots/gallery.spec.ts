import {
  capture,
  expect,
  failResponse,
  getDemoAccount,
  holdResponse,
  replaceResponse,
  setOffline,
  test,
} from '../support';

test('gallery', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/gallery');
  await expect(
    page.getByRole('link', { name: 'Photo of' }).first()
  ).toBeVisible();
  await capture(page, 'gallery');

  await replaceResponse(page, '/gallery');
  await page.getByRole('checkbox', { name: 'Following' }).click();
  await expect(
    page.getByText('No photos from people you follow')
  ).toBeVisible();
  await capture(page, 'gallery-following-empty');

  await page.getByRole('checkbox', { name: 'Following' }).click();
  await setOffline(page, true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture(page, 'gallery-offline');
});

for (const [state, interceptResponse, expectedText] of [
  ['loading', holdResponse, 'All railroads'],
  ['empty', replaceResponse, 'No photos yet'],
  ['error', failResponse, 'Try again'],
] as const) {
  test(`gallery ${state}`, async ({ createDevice }) => {
    const page = await createDevice();
    await interceptResponse(page, '/gallery');
    await page.goto('/gallery');
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await capture(page, `gallery-${state}`);
  });
}
