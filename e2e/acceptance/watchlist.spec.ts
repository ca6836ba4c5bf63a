import { subMinutes } from 'date-fns';

import {
  type Account,
  createUser,
  expect,
  getRailroadId,
  logSighting,
  test,
} from '../support';

const TOWNS = [
  { lat: 46.408, lng: -105.841 },
  { lat: 47.105, lng: -104.712 },
  { lat: 46.879, lng: -102.79 },
];

/** Logs NS `number` in Miles City, Glendive and Dickinson, 20 minutes apart. */
async function logThreeSightings(author: Account, number: string) {
  for (const [index, position] of TOWNS.entries()) {
    await logSighting(author, {
      ...position,
      locomotives: [{ number }],
      observedAt: subMinutes(new Date(), 40 - 20 * index).toISOString(),
    });
  }
}

test('watching a unit from its page sends a push when it is logged', async ({
  createDevice,
}) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/watchlist');
  await page.getByRole('button', { name: 'Find a unit to watch' }).click();
  await page.getByRole('searchbox').fill('ns 8105');
  await page.getByRole('img', { name: 'NS 8105' }).last().click();
  await page.getByRole('button', { name: 'Watch NS 8105' }).click();
  await expect(page.getByText('You’ll get an alert')).toBeVisible();

  await logThreeSightings(await createUser(), '8105');

  await expect(page.getByTestId('system-banner')).toHaveText([/NS 8105/]);
});

test("an open unit's page adds each new sighting to its timeline", async ({
  createDevice,
}) => {
  const page = await createDevice();
  await page.goto('/locomotive/NS/77001');
  await expect(page.getByText('No sightings yet')).toBeVisible();

  await logThreeSightings(await createUser(), '77001');

  await expect(page.getByRole('button', { name: /Leading/ })).toHaveText([
    /Dickinson, ND/,
    /Glendive, MT/,
    /Miles City, MT/,
  ]);
});

test('an open watchlist shows the latest town of a watched unit', async ({
  createDevice,
}) => {
  const account = await createUser();
  await account.api.put(`/watchlist/${await getRailroadId('NS')}/77002`);
  const page = await createDevice({ account });
  await page.goto('/watchlist');
  await expect(page.getByText('No sightings yet')).toBeVisible();

  await logThreeSightings(await createUser(), '77002');

  await expect(page.getByRole('link', { name: /77002/ })).toContainText(
    'Dickinson, ND'
  );
});
