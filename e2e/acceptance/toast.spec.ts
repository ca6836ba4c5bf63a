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
