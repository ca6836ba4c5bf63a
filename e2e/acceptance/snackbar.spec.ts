import {
  chooseMenuItem,
  createUser,
  expect,
  logSighting,
  test,
} from '../support';

test('a toast shows in the lower half of the screen', async ({
  createDevice,
}) => {
  const author = await createUser();
  const sightingId = await logSighting(author, { lat: 44.368, lng: -100.351 });
  const page = await createDevice({ account: await createUser() });
  await page.goto(`/sighting/${sightingId}`);
  await chooseMenuItem(page, 'Report sighting');
  await page.getByRole('radio', { name: 'Stolen photo' }).click();

  await page.getByRole('button', { name: 'Send report' }).click();

  const toastBox = await page.getByRole('status').boundingBox();
  expect(toastBox!.y).toBeGreaterThan(page.viewportSize()!.height / 2);
});

test('the screen receives taps while an earned badge shows', async ({
  createDevice,
}) => {
  const account = await createUser();
  await logSighting(account, { lat: 43.075, lng: -101.515 });
  const page = await createDevice({ account });
  await page.goto('/roster');
  await page.getByText('Badge earned').waitFor();

  // Without `force`, Playwright waits until nothing covers the control.
  await page.getByRole('radio', { name: 'Symbols' }).click({ force: true });

  await expect(page.getByRole('radio', { name: 'Symbols' })).toBeChecked();
});
