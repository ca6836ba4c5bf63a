import {
  captureOfflineScreen,
  captureScreen,
  createUser,
  expect,
  failResponse,
  getDemoAccount,
  LONG_HANDLE,
  LONG_ROSTER_TEXT,
  test,
  testGuestScreen,
  testQueryStates,
  transformItems,
  transformResponse,
} from '../support';

const QUEUE_PATH = '/moderation/proposals';
const LONG_REASON = `${LONG_ROSTER_TEXT}. `.repeat(4).slice(0, 300);

test('community edits', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/edits');
  await page
    .getByTestId('proposal')
    .filter({ hasText: 'Blue mane' })
    .getByRole('button', { name: 'Vote up' })
    .click();
  await captureScreen(page, 'edits');

  await page.getByText('The first DC to AC').scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 200);
  await captureScreen(page, 'edits-scrolled');

  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(page.getByText('Approved')).toBeVisible();
  await captureOfflineScreen(page, 'edits-mine-offline');
});

test('community edits as a guest', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/edits');
  await page.getByRole('radio', { name: 'Mine' }).click();
  await captureScreen(page, 'edits-guest');
});

test('community edits of a new user', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/edits');
  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(page.getByText('No suggestions yet')).toBeVisible();
  await captureScreen(page, 'edits-mine-empty');
});

test('community edits with the longest symbol', async ({ createDevice }) => {
  const page = await createDevice();
  await transformItems(page, '/proposals', (proposal) => ({
    ...proposal,
    targetType: 'symbol',
    targetId: 1,
    entryKey: 'ZWSPLACMEM28',
    changes: { destination: LONG_ROSTER_TEXT, trainType: 'Manifest' },
    previousValues: { destination: 'Los Angeles, CA', trainType: 'intermodal' },
  }));
  await page.goto('/edits');
  await expect(page.getByText('ZWSPLACMEM28').first()).toBeVisible();
  await captureScreen(page, 'edits-longest');
});

test('community edits with the longest reason and handle', async ({
  createDevice,
}) => {
  const page = await createDevice();
  await transformItems<{ proposer: object }>(
    page,
    '/proposals',
    (proposal) => ({
      ...proposal,
      reason: LONG_REASON,
      proposer: { ...proposal.proposer, handle: LONG_HANDLE },
    })
  );
  await page.goto('/edits');
  const handle = page.getByText(`@${LONG_HANDLE}`).first();
  await captureScreen(page, 'edits-longest-reason', handle);
});

test('suggest a correction', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/locomotive/NS/1069');
  await page.getByRole('button', { name: 'Suggest correction' }).click();
  await page.getByLabel('Paint scheme').fill('Virginian Railway');
  await captureScreen(page, 'suggest-correction');

  const reason = page.getByLabel('Reason');
  await reason.fill(LONG_REASON);
  await captureScreen(page, 'suggest-correction-longest', reason);

  await captureOfflineScreen(page, 'suggest-correction-offline');
});

test('suggest a correction with a failed submit', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await failResponse(page, '/proposals');
  await page.goto('/edits/new?targetType=symbol&targetId=1');
  await page.getByLabel('Train name').fill('Lake Cities');
  await page.getByLabel('Reason').fill('The new timetable renames it.');
  await page.getByRole('button', { name: 'Submit for voting' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'suggest-submit-error');
});

test('suggest a correction of the longest symbol', async ({ createDevice }) => {
  const page = await createDevice();
  await transformResponse<object>(page, '/roster/symbols/1', (symbol) => ({
    ...symbol,
    code: 'ZWSPLACMEM28',
    name: LONG_ROSTER_TEXT,
  }));
  await page.goto('/edits/new?targetType=symbol&targetId=1');
  await page.getByLabel('Train name').fill('Sunset Limited');
  await captureScreen(page, 'suggest-symbol-longest');
});

test('suggest a new symbol', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/edits/new?targetType=symbol');
  await page.getByRole('button', { name: 'Submit for voting' }).click();
  await page
    .getByText('Which railroad is it?')
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'suggest-new-invalid');
});

test('edit queue', async ({ moderatorPage: page }) => {
  await page.goto('/moderation/edits');
  await expect(page.getByText('Daily')).toBeVisible();
  await captureScreen(page, 'edit-queue');

  await page
    .getByRole('button', { name: 'Reject' })
    .first()
    .scrollIntoViewIfNeeded();
  await captureOfflineScreen(page, 'edit-queue-offline');
});

test('edit queue with a stale edit and the longest text', async ({
  moderatorPage: page,
}) => {
  await transformResponse<{ items: object[] }>(page, QUEUE_PATH, (body) => ({
    ...body,
    items: body.items.slice(0, 1).map((proposal) => ({
      ...proposal,
      changes: { scheme: LONG_ROSTER_TEXT, builder: null, isHeritage: false },
      previousValues: { scheme: 'Black', builder: 'EMD', isHeritage: true },
      currentValues: {
        scheme: LONG_ROSTER_TEXT,
        builder: 'EMD',
        isHeritage: true,
      },
      reason: LONG_REASON,
      isStale: true,
    })),
  }));
  await page.goto('/moderation/edits');
  await expect(page.getByText('Voters saw')).toBeVisible();
  await captureScreen(page, 'edit-queue-stale-long');
});

testQueryStates({
  name: 'edits',
  path: '/edits',
  apiPath: '/proposals',
  emptyText: 'No edits to vote on',
});

testQueryStates({
  name: 'suggest-correction',
  path: '/edits/new?targetType=symbol&targetId=1',
  apiPath: '/roster/symbols/1',
});

testGuestScreen('suggest-guest', '/edits/new', 'Road number');

testQueryStates({
  name: 'edit-queue',
  path: '/moderation/edits',
  apiPath: QUEUE_PATH,
  role: 'moderator',
  emptyText: 'The queue is clear',
});
