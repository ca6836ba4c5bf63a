import {
  captureScreen,
  expect,
  getDemoAccount,
  startSighting,
  test,
} from '../support';

test('the screens that the README shows', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/');
  const heritageRow = page.getByRole('button', { name: /NS 1069/ }).first();
  await expect(heritageRow).toBeVisible();
  await captureScreen(page, 'readme-1-map');

  await heritageRow.click();
  await expect(page.getByText(/Leader/)).toBeVisible();
  // A browser ignores `LightStatusBar`, which a phone applies over a photo.
  const lightClockStyle = await page.addStyleTag({
    content: 'html::before { color: #fff !important; }',
  });
  await captureScreen(page, 'readme-2-sighting');
  await lightClockStyle.evaluate((element: HTMLElement) => element.remove());

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Gallery' }).click();
  await page.waitForLoadState('networkidle');
  await captureScreen(page, 'readme-4-gallery');

  await startSighting(page, '1069, BNSF 5225');
  await page.getByRole('radio', { name: 'Eastbound', exact: true }).click();
  await expect(page.getByText(/Virginian heritage unit/)).toBeVisible();
  await captureScreen(page, 'readme-3-log');
});
