import type { Page } from '@playwright/test';

import {
  createUser,
  expect,
  listSightings,
  pickPhotos,
  setOffline,
  setPosition,
  startSighting,
  test,
} from '../support';

/** Far from every demo sighting. */
const WINNEMUCCA = { lat: 40.973, lng: -117.736 };
const ELKO = { lat: 40.832, lng: -115.763 };

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('a repeat sighting in the next town takes three taps and the number', async ({
  createDevice,
}) => {
  const account = await createUser();
  const page = await createDevice({ account, position: WINNEMUCCA });
  await page.goto('/');
  await startSighting(page, '1069');
  await pressButton(page, 'Post sighting');
  await expect(page.getByText('First Sighting')).toBeVisible();
  await setPosition(page, ELKO);

  await pressButton(page, 'Log a sighting');
  await page.getByRole('button', { name: 'Adjust location' }).waitFor();
  await page.keyboard.type('1069');
  await page.getByRole('radio', { name: 'Eastbound', exact: true }).click();
  await pressButton(page, 'Post sighting');

  await expect
    .poll(() => listSightings(account))
    .toMatchObject([
      { locoNumbers: ['1069'], locality: 'Elko, NV', direction: 'E' },
      { locoNumbers: ['1069'], locality: 'Winnemucca, NV' },
    ]);
});

test('five units and a photo logged offline are posted once after a restart', async ({
  createDevice,
}) => {
  const account = await createUser();
  const page = await createDevice({ account, position: WINNEMUCCA });
  await page.goto('/');
  await startSighting(page, '4001, BNSF 6500/7401, UP 5432, kcs4175 dpu');
  await setOffline(page, true);
  await pickPhotos(page.getByRole('button', { name: 'Choose from library' }));
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();
  await pressButton(page, 'Post sighting');
  await page.getByText('Pending', { exact: true }).waitFor();

  await page.goto('about:blank');
  await setOffline(page, false);
  await page.goto('/');

  await expect
    .poll(() => listSightings(account))
    .toMatchObject([
      { locoNumbers: ['4001', '6500', '7401', '5432', '4175'], photos: [{}] },
    ]);
});
