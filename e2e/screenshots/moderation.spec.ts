import { mapValues, range } from 'es-toolkit';

import type { Schemas } from '@/core/api/types';

import {
  captureOfflineScreen,
  captureScreen,
  createUser,
  expect,
  getDemoAccount,
  LONG_LOCALITY,
  LONG_SIGHTING_TEXT,
  replaceResponse,
  test,
  testGuestScreen,
  testQueryStates,
  transformItems,
  transformResponse,
  uploadPhoto,
} from '../support';

test('moderation hub without the role', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/moderation');
  await expect(page.getByText('Moderators only')).toBeVisible();
  await captureScreen(page, 'moderation-forbidden');
});

test('moderation hub with the longest handles', async ({
  moderatorPage: page,
}) => {
  await transformItems(page, '/moderation/log', (entry) => ({
    ...entry,
    moderatorHandle: 'W'.repeat(20),
    targetUserHandle: 'W'.repeat(20),
  }));
  await page.goto('/moderation');
  await captureScreen(
    page,
    'moderation-longest',
    page.getByText('Suspended @W')
  );
});

test('moderation hub with empty queues', async ({ moderatorPage: page }) => {
  await transformResponse<object>(page, '/moderation/counts', (counts) =>
    mapValues(counts, () => 0)
  );
  await page.goto('/moderation');
  await expect(page.getByText('All clear')).toHaveCount(4);
  await captureScreen(page, 'moderation-queues-empty');
});

test('reports queue', async ({ moderatorPage: page }) => {
  await page.goto('/moderation/reports');
  await expect(page.getByText('Reported by @deshler_diamond')).toBeVisible();
  await captureScreen(page, 'moderation-reports');

  await page.getByRole('radio', { name: 'Hidden' }).click();
  await expect(page.getByText('@toledo_terminal')).toBeVisible();
  await captureScreen(page, 'moderation-reports-hidden');

  await page.getByRole('radio', { name: 'Suspended' }).click();
  await expect(page.getByText('@free_rail_passes')).toBeVisible();
  await captureOfflineScreen(page, 'moderation-reports-suspended-offline');
});

test('no hidden sightings or suspended users', async ({
  moderatorPage: page,
}) => {
  await replaceResponse(page, /^\/moderation\/(hidden|suspended)-/);
  await page.goto('/moderation/reports');
  await page.getByRole('radio', { name: 'Hidden' }).click();
  await expect(page.getByText('No hidden sightings')).toBeVisible();
  await captureScreen(page, 'moderation-reports-hidden-empty');

  await page.getByRole('radio', { name: 'Suspended' }).click();
  await expect(page.getByText('No suspended users')).toBeVisible();
  await captureScreen(page, 'moderation-reports-suspended-empty');
});

test('reports queue with the longest content', async ({ createDevice }) => {
  const account = await getDemoAccount('moderator');
  const photos = await Promise.all(
    range(4).map(async () => ({
      storageKey: await uploadPhoto(account),
      width: 3,
      height: 2,
    }))
  );
  const page = await createDevice({ account });
  await transformItems<Schemas['Report']>(
    page,
    '/moderation/reports',
    ({ sighting, ...report }) => ({
      ...report,
      reason: 'Something else: '.padEnd(500, 'the pin is inside the yard. '),
      user: { ...report.user, handle: 'W'.repeat(20) },
      sighting: sighting && {
        ...sighting,
        locality: LONG_LOCALITY,
        ...LONG_SIGHTING_TEXT,
        photos,
        locomotives: sighting.locomotives
          .slice(0, 1)
          .flatMap((leader) =>
            range(10).map((index) => ({ ...leader, number: `99999${index}` }))
          ),
      },
    })
  );
  await page.goto('/moderation/reports');
  await expect(page.getByText('Reported by @deshler_diamond')).toBeVisible();
  await captureScreen(page, 'moderation-reports-longest');
  await captureScreen(
    page,
    'moderation-reports-longest-sighting',
    page.getByText(LONG_LOCALITY)
  );
  await captureScreen(
    page,
    'moderation-reports-longest-actions',
    page.getByRole('button', { name: 'Suspend' }).first()
  );
});

test('reports queue with a deleted sighting of a suspended user', async ({
  moderatorPage: page,
}) => {
  await transformItems<Schemas['Report']>(
    page,
    '/moderation/reports',
    (report) => ({
      ...report,
      user: { ...report.user, suspendedAt: report.createdAt },
      sighting: null,
    })
  );
  await page.goto('/moderation/reports');
  await captureScreen(
    page,
    'moderation-reports-deleted',
    page.getByText(/^Its author has deleted/).first()
  );
});

test('suspension confirmation', async ({ moderatorPage: page }) => {
  await page.goto('/moderation/reports');
  await page.getByRole('button', { name: 'Suspend' }).first().click();
  await expect(page.getByText('Suspend this user?')).toBeVisible();
  await captureScreen(page, 'moderation-reports-suspend');
});

test('report form', async ({ createDevice }) => {
  const account = await createUser();
  const page = await createDevice({ account });
  await page.goto(`/report?userId=${account.id}`);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Choose a reason.').first()).toBeVisible();
  await captureScreen(page, 'report-invalid');

  await page.getByRole('radio', { name: 'Impersonation' }).click();
  await page.getByLabel('Details').fill('Posts as the railroad’s own account.');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText(/can’t report yourself/)).toBeVisible();
  await captureOfflineScreen(page, 'report-refused-offline');
});

test('report form with the longest details', async ({ createDevice }) => {
  const account = await createUser();
  const page = await createDevice({ account });
  await page.goto(`/report?userId=${account.id}`);
  const details = page.getByLabel('Details');
  await details.fill('Posts as the railroad’s own account. '.repeat(12));
  await captureScreen(page, 'report-longest', details);
});

testGuestScreen(
  'report-guest',
  ({ id }) => `/report?userId=${id}`,
  'Sign in to continue'
);

testQueryStates({
  name: 'moderation',
  path: '/moderation',
  apiPath: '/moderation/log',
  role: 'moderator',
  loadedText: 'Suspended @free_rail_passes',
  emptyText: 'No activity yet',
  guestText: 'Sign in to continue',
});

testQueryStates({
  name: 'moderation-reports',
  path: '/moderation/reports',
  apiPath: '/moderation/reports',
  role: 'moderator',
  emptyText: 'Clear signal',
});
