import { format, subDays } from 'date-fns';

import {
  createUser,
  expect,
  listSightings,
  pickPhotos,
  setOffline,
  startSighting,
  test,
} from '../support';

/** Far from every demo sighting, and from each other. */
const ELY = { lat: 39.259, lng: -114.869 };
const CHAMA = { lat: 36.903, lng: -106.578 };

test('a first sighting with two units and a photo gets a pin and the badge', async ({
  createDevice,
}) => {
  const account = await createUser();
  const page = await createDevice({ account, position: ELY });
  await page.goto('/');
  await startSighting(page, '8099, BNSF 5225');
  await pickPhotos(page.getByRole('button', { name: 'Choose from library' }));
  await expect(
    page.getByRole('button', { name: 'Remove photo 1' })
  ).toBeVisible();

  await page.getByRole('button', { name: 'Post sighting' }).click();

  await expect(page.getByText('First Sighting')).toBeVisible();
  const sightings = await listSightings(account);
  expect(sightings).toMatchObject([
    { locoNumbers: ['8099', '5225'], photos: [{}] },
  ]);
  await expect(page.getByTestId(`marker-${sightings[0]?.id}`)).toBeVisible();
});

test('a sighting logged offline is pending, and is published when the network returns', async ({
  createDevice,
}) => {
  const account = await createUser();
  const page = await createDevice({ account, position: CHAMA });
  const catalogResponse = page.waitForResponse(/\/railroads/);
  await page.goto('/');
  await (await catalogResponse).finished();
  await setOffline(page, true);
  await startSighting(page, '1069');

  await page.getByRole('button', { name: 'Post sighting' }).click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByText('Pending', { exact: true })).toBeHidden();
  const sightings = await listSightings(account);
  expect(sightings).toMatchObject([
    { locoNumbers: ['1069'], status: 'published' },
  ]);
});

test('with location denied, a tap on the map sets the pin', async ({
  createDevice,
}) => {
  const page = await createDevice({
    account: await createUser(),
    deniedPermissions: ['geolocation'],
  });
  await page.goto('/log');
  await page.getByRole('button', { name: 'Drop a pin' }).click();

  await page.locator('[data-testid=map][aria-busy=false]:visible').click();

  await expect(
    page.getByRole('button', { name: 'Use this spot' })
  ).toBeEnabled();
});

test('a time 8 days ago blocks the submission with an error', async ({
  createDevice,
}) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/');
  await startSighting(page, '8099');
  await page.getByRole('button', { name: /Change time/ }).click();
  await page
    .getByLabel('Time seen')
    .fill(format(subDays(new Date(), 8), "yyyy-MM-dd'T'HH:mm"));

  await page.getByRole('button', { name: 'Post sighting' }).click();

  await expect(
    page.getByText('Sightings can be up to 7 days old.')
  ).toHaveCount(2);
  await expect(page).toHaveURL(/\/log$/);
});
