import { createUser, expect, logSighting, test } from '../support';

test('a toast leaves the back button uncovered', async ({ createDevice }) => {
  const author = await createUser();
  const sightingId = await logSighting(author, { lat: 44.368, lng: -100.351 });
  const page = await createDevice({ account: await createUser() });
  await page.goto(`/sighting/${sightingId}`);
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByText('Report sighting').click();
  await page.getByRole('radio', { name: 'Stolen photo' }).click();

  await page.getByRole('button', { name: 'Send report' }).click();

  const toastBox = await page.getByRole('status').boundingBox();
  const backBox = await page
    .getByRole('button', { name: 'Back' })
    .boundingBox();
  expect(toastBox!.y).toBeGreaterThan(backBox!.y + backBox!.height);
});
