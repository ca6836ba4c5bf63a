import type { Schemas } from '@/core/api/types';

import {
  captureOfflineScreen,
  captureScreen,
  createUser,
  expect,
  FOSTORIA,
  getDemoAccount,
  LONG_LOCALITY,
  replaceResponse,
  test,
  testQueryStates,
  transformItems,
} from '../support';

test('alerts', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await replaceResponse(page, '/alerts/read', {});
  await page.goto('/alerts');
  await expect(page.getByText(/mi away/).first()).toBeVisible();
  await captureScreen(page, 'alerts');

  await captureOfflineScreen(page, 'alerts-offline');
});

test('alerts turned off', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await captureScreen(page, 'alerts-off');
});

test('alerts before the permission request', async ({ createDevice }) => {
  const account = await createUser({ home: FOSTORIA });
  await account.api.patch('/me', { alertsOn: true });
  const page = await createDevice({ account });
  await page.context().clearPermissions();
  await page.goto('/alerts');
  await expect(page.getByRole('button', { name: 'Allow' })).toBeVisible();
  await captureScreen(page, 'alerts-permission-undetermined');
});

test('alerts of every kind, with notifications blocked', async ({
  createDevice,
}) => {
  const page = await createDevice({
    account: await getDemoAccount(),
    deniedPermissions: ['notifications'],
  });
  await replaceResponse(page, '/alerts/read', {});
  await transformItems<Schemas['Alert']>(page, '/alerts', (alert, index) => {
    if (index === 1)
      return { ...alert, kind: 'summary', sighting: null, sightingCount: 14 };
    if (index !== 3) return alert;
    const giveawayTitle =
      'A signed print of Big Boy 4014 crossing the Keddie Wye, framed in oak';
    return { ...alert, kind: 'giveaway', sighting: null, giveawayTitle };
  });
  await page.goto('/alerts');
  await expect(page.getByText('14 more sightings nearby')).toBeVisible();
  await captureScreen(page, 'alerts-kinds');
});

test('alerts with the longest text', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await replaceResponse(page, '/alerts/read', {});
  await transformItems<Schemas['Alert']>(
    page,
    '/alerts',
    ({ locomotive, sighting, ...alert }) => ({
      ...alert,
      distanceMi: 2480,
      locomotive: locomotive && { ...locomotive, number: '888888' },
      sighting: sighting && {
        ...sighting,
        direction: 'NW',
        locality: LONG_LOCALITY,
      },
    })
  );
  await page.goto('/alerts');
  await expect(page.getByText('888888').first()).toBeVisible();
  await captureScreen(page, 'alerts-longest');
});

const SETTINGS_STATES = [
  {
    name: 'on',
    home: FOSTORIA,
    changes: { alertsOn: true, quietStart: '22:00', quietEnd: '07:00' },
  },
  { name: 'no-home' },
  {
    name: 'blocked',
    home: FOSTORIA,
    deniedPermissions: ['notifications'] as const,
  },
];

for (const { name, home, changes, deniedPermissions } of SETTINGS_STATES) {
  test(`alert settings ${name}`, async ({ createDevice }) => {
    const account = await createUser({ home });
    if (changes) await account.api.patch('/me', changes);
    const page = await createDevice({ account, deniedPermissions });
    await page.goto('/settings');
    await page
      .getByRole('heading', { name: 'Alerts' })
      .evaluate((heading) => heading.scrollIntoView());
    await captureScreen(page, `alert-settings-${name}`);
    if (changes) await captureOfflineScreen(page, 'alert-settings-offline');
  });
}

// Declared last, because these tests do not intercept `/alerts/read`.
testQueryStates({
  name: 'alerts',
  path: '/alerts',
  apiPath: '/alerts',
  emptyText: 'All quiet on the line',
  guestText: 'Sign in to continue',
});
