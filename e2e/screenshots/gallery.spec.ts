import {
  captureOfflineScreen,
  captureScreen,
  expect,
  getDemoAccount,
  LONG_LOCALITY,
  replaceResponse,
  setOffline,
  test,
  testQueryStates,
  transformItems,
} from '../support';

test('gallery', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/gallery');
  await expect(
    page.getByRole('link', { name: 'Photo of' }).first()
  ).toBeVisible();
  await captureScreen(page, 'gallery');

  await captureOfflineScreen(page, 'gallery-offline');

  await page.getByRole('checkbox', { name: 'Following' }).click();
  await expect(page.getByText(/^This isn’t saved/)).toBeVisible();
  await captureScreen(page, 'gallery-offline-uncached');

  await replaceResponse(page, '/gallery');
  await setOffline(page, false);
  await expect(
    page.getByText('No photos from people you follow')
  ).toBeVisible();
  await captureScreen(page, 'gallery-following-empty');
});

testQueryStates({
  name: 'gallery',
  path: '/gallery',
  apiPath: '/gallery',
  emptyText: 'No photos yet',
});

test('gallery as a guest, with long captions and a filter', async ({
  createDevice,
}) => {
  const page = await createDevice();
  await transformItems<{ leader: object }>(
    page,
    '/gallery',
    (photo, index) => ({
      ...photo,
      leader: { ...photo.leader, number: index < 2 ? 'WWWWWW' : '888888' },
      visibility: index % 2 === 0 ? 'public' : 'followers',
      locality: LONG_LOCALITY,
    })
  );
  await page.goto('/gallery');
  await expect(page.getByText('888888').first()).toBeVisible();
  await captureScreen(page, 'gallery-long-text');

  await replaceResponse(page, '/gallery');
  await page.getByRole('button', { name: 'All railroads' }).click();
  await page.getByText('CSX Transportation').click();
  await captureScreen(page, 'railroad-filter');

  await page.getByRole('button', { name: 'Show CSXT' }).click();
  await expect(
    page.getByRole('button', { name: 'Clear filters' })
  ).toBeVisible();
  await captureScreen(page, 'gallery-filtered-empty');
});
