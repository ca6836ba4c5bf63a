import type { Page } from '@playwright/test';

import {
  createUser,
  type DeviceOptions,
  expect,
  getPositionNorthOf,
  logSighting,
  test,
} from '../support';

const HOME = { lat: 46.877, lng: -96.79 };

/** Opens the map of a user who lives at `HOME`, with alerts on within 25 mi. */
async function openRecipientMap(
  createDevice: (options: DeviceOptions) => Promise<Page>
): Promise<Page> {
  const account = await createUser({ home: HOME });
  await account.api.patch('/me', { alertsOn: true, alertRadiusMi: 25 });
  const page = await createDevice({ account, position: HOME });
  await page.goto('/');
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  return page;
}

test('a sighting 10 mi from home sends a push, and one at 60 mi sends nothing', async ({
  createDevice,
}) => {
  const page = await openRecipientMap(createDevice);
  const author = await createUser();

  // Jobs run in order, so a push for the first would precede the second's.
  await logSighting(author, {
    ...getPositionNorthOf(HOME, 60),
    locomotives: [{ number: '6060' }],
  });
  await logSighting(author, {
    ...getPositionNorthOf(HOME, 10),
    locomotives: [{ number: '1010' }],
  });

  await expect(page.getByTestId('system-banner')).toHaveText([
    /NS 1010 eastbound.*10 mi from home/,
  ]);
  await expect(
    page.getByRole('button', { name: 'Alerts, 1 unread' })
  ).toBeVisible();
});

test('a tap on the push opens the sighting', async ({ createDevice }) => {
  const page = await openRecipientMap(createDevice);
  const sightingId = await logSighting(
    await createUser(),
    getPositionNorthOf(HOME, 5)
  );

  await page.getByTestId('system-banner').click();

  await expect(page).toHaveURL(`/sighting/${sightingId}`);
});

test("opening the alert list clears the bell's count", async ({
  createDevice,
}) => {
  const page = await openRecipientMap(createDevice);
  await logSighting(await createUser(), getPositionNorthOf(HOME, 5));
  await page.getByTestId('system-banner').evaluate((banner) => banner.remove());

  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
  await expect(page.getByText('Eastbound · 5 mi away')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(
    page.getByRole('button', { name: 'Alerts', exact: true })
  ).toBeVisible();
});
