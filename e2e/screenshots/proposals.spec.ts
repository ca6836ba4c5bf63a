import {
  captureScreen,
  expect,
  failResponse,
  getDemoAccount,
  holdResponse,
  replaceResponse,
  setOffline,
  test,
  transformResponse,
} from '../support';

const QUEUE_PATH = '/moderation/proposals';
const LONG_TEXT =
  'Central Railroad of New Jersey heritage, with the Statue of Liberty on each side';

test('community edits', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/edits');
  await page
    .getByTestId('proposal')
    .filter({ hasText: 'Blue mane' })
    .getByRole('button', { name: 'Vote up' })
    .click();
  await captureScreen(page, 'edits');

  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(page.getByText('Approved')).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'edits-mine-offline');
});

test('community edits as a guest', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/edits');
  await page.getByRole('radio', { name: 'Mine' }).click();
  await captureScreen(page, 'edits-guest');
});

for (const [state, intercept, locator] of [
  ['loading', holdResponse, 'role=progressbar'],
  ['empty', replaceResponse, 'text=No edits to vote on'],
  ['error', failResponse, 'role=button[name="Try again"]'],
] as const) {
  test(`community edits ${state}`, async ({ createDevice }) => {
    const page = await createDevice();
    await intercept(page, '/proposals');
    await page.goto('/edits');
    await expect(page.locator(locator)).toBeVisible();
    await captureScreen(page, `edits-${state}`);
  });
}

test('suggest a correction', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/locomotive/NS/1069');
  await page.getByRole('button', { name: 'Suggest correction' }).click();
  await page.getByLabel('Paint scheme').fill('Virginian Railway');
  await captureScreen(page, 'suggest-correction');
});

test('suggest a new symbol', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/edits/new?targetType=symbol');
  await page.getByRole('button', { name: 'Submit for voting' }).click();
  await page.getByText('Which railroad is it?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'suggest-new-invalid');
});

test('edit queue', async ({ createDevice }) => {
  const page = await createDevice({
    account: await getDemoAccount('moderator'),
  });
  await page.goto('/moderation/edits');
  await expect(page.getByText('Daily')).toBeVisible();
  await captureScreen(page, 'edit-queue');
});

test('edit queue with a stale edit and the longest text', async ({
  createDevice,
}) => {
  const page = await createDevice({
    account: await getDemoAccount('moderator'),
  });
  await transformResponse<{ items: object[] }>(page, QUEUE_PATH, (body) => ({
    ...body,
    items: body.items.slice(0, 1).map((proposal) => ({
      ...proposal,
      changes: { scheme: LONG_TEXT, builder: null, isHeritage: false },
      previousValues: { scheme: 'Black', builder: 'EMD', isHeritage: true },
      currentValues: { scheme: LONG_TEXT, builder: 'EMD', isHeritage: true },
      reason: `${LONG_TEXT}. `.repeat(4).slice(0, 300),
      isStale: true,
    })),
  }));
  await page.goto('/moderation/edits');
  await expect(page.getByText('Voters saw')).toBeVisible();
  await captureScreen(page, 'edit-queue-stale-long');
});

test('edit queue empty', async ({ createDevice }) => {
  const page = await createDevice({
    account: await getDemoAccount('moderator'),
  });
  await replaceResponse(page, QUEUE_PATH);
  await page.goto('/moderation/edits');
  await expect(page.getByText('The queue is clear')).toBeVisible();
  await captureScreen(page, 'edit-queue-empty');
});
