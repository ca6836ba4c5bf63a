import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';

import type { Schemas } from '@/core/api/types';

import {
  captureOfflineScreen,
  captureScreen,
  expect,
  failResponse,
  getDemoAccount,
  LONG_HANDLE,
  setOffline,
  test,
  testQueryStates,
  transformItems,
  transformResponse,
} from '../support';

const LONG_TITLE =
  'Win a weekend for two at the Horseshoe Curve with a cab ride';
const LONG_DESCRIPTION =
  'Two nights trackside, with breakfast and a tour. '.repeat(10);
const LONG_RULES = 'Open to US residents aged 18 or older. '.repeat(102);

/** Responds with only the ended demo giveaway, with `changes` applied. */
function replaceGiveaways(
  page: Page,
  path: string,
  changes: Partial<Schemas['Giveaway']>
): Promise<void> {
  return transformResponse<{ items: Schemas['Giveaway'][] }>(
    page,
    path,
    (body) => ({
      ...body,
      items: body.items
        .filter(({ phase }) => phase === 'ended')
        .map((giveaway) => ({ ...giveaway, ...changes })),
    })
  );
}

const SCREENS = [
  { name: 'giveaways', path: '/giveaways', role: 'user' },
  {
    name: 'giveaway-manager',
    path: '/moderation/giveaways',
    role: 'moderator',
  },
] as const;

for (const { name, path, role } of SCREENS) {
  test(`${name} loaded and offline`, async ({ createDevice }) => {
    const page = await createDevice({ account: await getDemoAccount(role) });
    await page.goto(path);
    await expect(page.getByText('Win a steam calendar')).toBeVisible();
    await captureScreen(page, name);

    await page.getByText('Win a steam calendar').hover();
    await page.mouse.wheel(0, 5000);
    await captureScreen(page, `${name}-past`);

    await page.mouse.wheel(0, -5000);
    await captureOfflineScreen(page, `${name}-offline`);
  });

  testQueryStates({
    name,
    path,
    apiPath: path,
    role,
    emptyText: 'No giveaways',
  });

  test(`${name} with the longest text`, async ({ createDevice }) => {
    const page = await createDevice({ account: await getDemoAccount(role) });
    await transformItems<Schemas['Giveaway']>(page, path, (giveaway) => ({
      ...giveaway,
      title: LONG_TITLE,
      description: LONG_DESCRIPTION,
      entryCount: 12_480,
      hasEntered: true,
      winner: giveaway.winner && { ...giveaway.winner, handle: LONG_HANDLE },
    }));
    await page.goto(path);
    await expect(page.getByText('12,480 entries').first()).toBeVisible();
    await captureScreen(page, `${name}-longest`);

    await page.getByText(LONG_TITLE).first().hover();
    await page.mouse.wheel(0, 5000);
    const winnerRow = page.getByRole('button', { name: /Winner$/ });
    await captureScreen(page, `${name}-longest-winner`, winnerRow);
  });
}

test('giveaways as a guest, with the rules open', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/giveaways');
  await page.getByRole('button', { name: 'Official rules' }).first().click();
  await captureScreen(page, 'giveaways-guest');
});

test('giveaways with the longest rules', async ({ createDevice }) => {
  const page = await createDevice();
  await transformItems<Schemas['Giveaway']>(page, '/giveaways', (giveaway) => ({
    ...giveaway,
    rules: LONG_RULES,
  }));
  await page.goto('/giveaways');
  const rulesButton = page
    .getByRole('button', { name: 'Official rules' })
    .first();
  await rulesButton.click();
  await rulesButton.evaluate((button) => button.scrollIntoView());
  await captureScreen(page, 'giveaways-longest-rules');
});

test('a giveaway that the viewer won', async ({ createDevice }) => {
  const account = await getDemoAccount();
  const page = await createDevice({ account });
  await transformItems<Schemas['Giveaway']>(
    page,
    '/giveaways',
    ({ winner, ...giveaway }) => ({
      ...giveaway,
      winner: winner && { ...winner, id: account.id },
    })
  );
  await page.goto('/giveaways');
  const resultRow = page.getByRole('button', { name: 'You won!' });
  await captureScreen(page, 'giveaways-won', resultRow);
});

const GIVEAWAY_STATES: Record<string, Partial<Schemas['Giveaway']>> = {
  upcoming: {
    phase: 'upcoming',
    startsAt: addDays(Date.now(), 2).toISOString(),
    endsAt: addDays(Date.now(), 9).toISOString(),
    minSightings: 0,
    entryCount: 0,
    hasEntered: false,
  },
  'awaiting-draw': { hasEntered: true },
  'no-winner': { phase: 'closed', hasWinner: false, entryCount: 0 },
  'hidden-winner': { phase: 'closed', hasWinner: true },
};

for (const [state, changes] of Object.entries(GIVEAWAY_STATES)) {
  test(`giveaways ${state}`, async ({ createDevice }) => {
    const page = await createDevice({ account: await getDemoAccount() });
    await replaceGiveaways(page, '/giveaways', changes);
    await page.goto('/giveaways');
    await expect(page.getByRole('article')).toBeVisible();
    await captureScreen(page, `giveaways-${state}`);
  });
}

test('giveaway manager without entries to draw', async ({
  moderatorPage: page,
}) => {
  await replaceGiveaways(page, '/moderation/giveaways', {
    phase: 'ended',
    entryCount: 0,
  });
  await page.goto('/moderation/giveaways');
  const closeButton = page.getByRole('button', { name: 'Close giveaway' });
  await captureScreen(page, 'giveaway-manager-no-entries', closeButton);

  await closeButton.click();
  await expect(page.getByText('Close without a winner?')).toBeVisible();
  await captureScreen(page, 'giveaway-manager-close');
});

const CONFIRMATIONS = [
  { name: 'draw', label: 'Draw winner', title: 'Draw the winner?' },
  { name: 'open', label: 'Open', title: 'Open this giveaway?' },
  { name: 'delete', label: 'Delete draft', title: 'Delete this draft?' },
];

for (const { name, label, title } of CONFIRMATIONS) {
  test(`giveaway ${name} confirmation`, async ({ moderatorPage: page }) => {
    await page.goto('/moderation/giveaways');
    await page.getByRole('button', { name: label, exact: true }).click();
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `giveaway-manager-${name}`);
  });
}

test('giveaway form', async ({ moderatorPage: page }) => {
  await page.goto('/moderation/giveaways');
  const editButton = page.getByRole('button', { name: 'Edit' });
  await captureScreen(page, 'giveaway-manager-draft', editButton);

  await editButton.click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await captureScreen(page, 'giveaway-form');

  await captureOfflineScreen(page, 'giveaway-form-offline');
  await setOffline(page, false);

  await page.goto('/moderation/giveaways/new');
  const saveButton = page.getByRole('button', { name: 'Save draft' });
  await captureScreen(page, 'giveaway-form-empty', saveButton);

  await saveButton.click();
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await captureScreen(page, 'giveaway-form-invalid');
});

test('giveaway form with invalid terms', async ({ moderatorPage: page }) => {
  await page.goto('/moderation/giveaways/new');
  await page.getByRole('textbox', { name: 'Title' }).fill('Win a lantern');
  await page.getByRole('textbox', { name: 'Prize' }).fill('A switch lantern.');
  await page.getByLabel('Ends').fill('2020-01-01T12:00');
  await page.getByRole('textbox', { name: 'Sightings needed' }).fill('5000');
  await page.getByRole('button', { name: 'Save draft' }).click();
  const countError = page.getByText('Enter a whole number');
  await captureScreen(page, 'giveaway-form-invalid-terms', countError);
});

test('giveaway form after a failed save', async ({ moderatorPage: page }) => {
  await page.goto('/moderation/giveaways');
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await failResponse(page, /^\/moderation\/giveaways\/.+/);
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'giveaway-form-save-error');
});

test('giveaway form with the longest text', async ({ moderatorPage: page }) => {
  await page.goto('/moderation/giveaways/new');
  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await page.getByRole('textbox', { name: 'Prize' }).fill(LONG_DESCRIPTION);
  await captureScreen(page, 'giveaway-form-longest');

  await page.getByRole('textbox', { name: 'Official rules' }).fill(LONG_RULES);
  await page
    .getByText('Official rules')
    .evaluate((label) => label.scrollIntoView());
  await captureScreen(page, 'giveaway-form-longest-rules');
});

testQueryStates({
  name: 'giveaway-form',
  path: `/moderation/giveaways/${randomUUID()}`,
  apiPath: /^\/moderation\/giveaways\/.+/,
  role: 'moderator',
});
