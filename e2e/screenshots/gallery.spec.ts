import {
  captureScreen,
  expect,
  getDemoAccount,
  replaceResponse,
  setOffline,
  test,
  testQueryStates,
} from '../support';

test('gallery', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/gallery');
  await expect(
    page.getByRole('link', { name: 'Photo of' }).first()
  ).toBeVisible();
  await captureScreen(page, 'gallery');

  await replaceResponse(page, '/gallery');
  await page.getByRole('checkbox', { name: 'Following' }).click();
  await expect(
    page.getByText('No photos from people you follow')
  ).toBeVisible();
  await captureScreen(page, 'gallery-following-empty');

  await page.getByRole('checkbox', { name: 'Following' }).click();
  await setOffline(page, true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'gallery-offline');
});

testQueryStates({
  name: 'gallery',
  path: '/gallery',
  apiPath: '/gallery',
  emptyText: 'No photos yet',
});
