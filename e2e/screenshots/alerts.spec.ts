import type { Page, Schemas } from '@/core/api/types';

import {
  captureScreen,
  createUser,
  expect,
  failResponse,
  FOSTORIA,
  getDemoAccount,
  holdResponse,
  replaceResponse,
  setOffline,
  test,
  transformResponse,
} from '../support';

const LISTS = [
  { name: 'alerts', loadedText: /mi away/, emptyText: 'No alerts yet' },
  { name: 'watchlist', loadedText: /SD70ACe/, emptyText: 'No units watched' },
];

for (const { name, loadedText, emptyText } of LISTS) {
  const path = `/${name}`;

  test(`${name} loaded and offline`, async ({ createDevice }) => {
    const page = await createDevice({ account: await getDemoAccount() });
    await replaceResponse(page, '/alerts/read', {});
    await page.goto(path);
    await expect(page.getByText(loadedText).first()).toBeVisible();
    await captureScreen(page, name);
    await setOffline(page, true);
    await expect(page.getByRole('alert')).toContainText('You’re offline');
    await captureScreen(page, `${name}-offline`);
  });

  test(`${name} loading`, async ({ createDevice }) => {
    const page = await createDevice({ account: await createUser() });
    await holdResponse(page, path);
    await page.goto(path);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name} empty`, async ({ createDevice }) => {
    const page = await createDevice({ account: await createUser() });
    await page.goto(path);
    await expect(page.getByText(emptyText)).toBeVisible();
    await captureScreen(page, `${name}-empty`);
  });

  test(`${name} error`, async ({ createDevice }) => {
    const page = await createDevice({ account: await createUser() });
    await failResponse(page, path);
    await page.goto(path);
    await expect(page.getByText('That didn’t load')).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });

  test(`${name} guest`, async ({ createDevice }) => {
    const page = await createDevice();
    await page.goto(path);
    await expect(page.getByText('Sign in to continue')).toBeVisible();
    await captureScreen(page, `${name}-guest`);
  });
}

test('alerts of every kind, with notifications blocked', async ({
  createDevice,
}) => {
  const page = await createDevice({
    account: await getDemoAccount(),
    deniedPermissions: ['notifications'],
  });
  await replaceResponse(page, '/alerts/read', {});
  await transformResponse<Page<Schemas['Alert']>>(page, '/alerts', (body) => ({
    ...body,
    items: body.items.map((alert, index) => {
      if (index === 1)
        return { ...alert, kind: 'summary', sighting: null, sightingCount: 14 };
      if (index !== 3) return alert;
      const giveawayTitle =
        'A signed print of Big Boy 4014 crossing the Keddie Wye, framed in oak';
      return { ...alert, kind: 'giveaway', sighting: null, giveawayTitle };
    }),
  }));
  await page.goto('/alerts');
  await expect(page.getByText('14 more sightings nearby')).toBeVisible();
  await captureScreen(page, 'alerts-kinds');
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
  });
}
