import { randomUUID } from 'node:crypto';

import {
  captureOfflineScreen,
  captureScreen,
  createUser,
  expect,
  failResponse,
  getDemoAccount,
  holdResponse,
  LONG_HANDLE,
  pickPhotos,
  sendMessage,
  test,
  testQueryStates,
  transformItems,
  transformResponse,
  uploadPhoto,
} from '../support';

const MESSAGES_PATH = /^\/threads\/.+\/messages$/;

testQueryStates({
  name: 'messages',
  path: '/messages',
  apiPath: MESSAGES_PATH,
  loadedText: 'Good idea',
  emptyText: 'Talk to the Rollby team',
  guestText: 'Message the Rollby team',
});

testQueryStates({
  name: 'inbox',
  path: '/moderation/inbox',
  apiPath: '/moderation/threads',
  role: 'moderator',
  loadedText: 'Good idea',
  emptyText: 'No messages yet',
});

test('inbox with the longest handle and a suspended user', async ({
  moderatorPage: page,
}) => {
  await transformItems<{ user: object }>(
    page,
    '/moderation/threads',
    (thread, index) => ({
      ...thread,
      user: { ...thread.user, handle: LONG_HANDLE },
      unreadCount: 120,
      isSuspended: index === 1,
    })
  );
  await page.goto('/moderation/inbox');
  await expect(page.getByText('Suspended')).toBeVisible();
  await captureScreen(page, 'inbox-longest');
});

test('messages with a failed send and an overlong draft', async ({
  createDevice,
}) => {
  const page = await createDevice({ account: await getDemoAccount() });
  const composer = page.getByRole('textbox', { name: 'Message' });
  await page.goto('/messages');
  await composer.fill('Will do, thanks.');
  await failResponse(page, MESSAGES_PATH);
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'messages-failed');

  await composer.fill('The signal at the diamond was dark. '.repeat(57));
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickPhotos(page.getByText('Choose from library'));
  await expect(
    page.getByRole('button', { name: 'Remove photo' })
  ).toBeVisible();
  await captureScreen(page, 'messages-overlong-draft');
});

test('messages during a send and an upload', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/messages');
  await page.getByRole('textbox', { name: 'Message' }).fill('Here it is.');
  await holdResponse(page, MESSAGES_PATH);
  await holdResponse(page, '/photos');
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickPhotos(page.getByText('Choose from library'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByText('Sending…')).toBeVisible();
  await captureScreen(page, 'messages-sending');
});

test('messages with an expired photo', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto('/messages');
  await page.getByRole('textbox', { name: 'Message' }).fill('Here it is.');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickPhotos(page.getByText('Choose from library'));
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await failResponse(page, MESSAGES_PATH, {
    status: 400,
    code: 'photo_missing',
  });
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText(/Its photo has expired/)).toBeVisible();
  await captureScreen(page, 'messages-photo-expired');
});

test('messages with the longest text', async ({ createDevice }) => {
  const account = await createUser();
  await sendMessage(account, {
    text: 'The signal at the diamond was dark. '.repeat(55),
  });
  const page = await createDevice({ account });
  await page.goto('/messages');
  await expect(page.getByText('The signal at the diamond')).toBeVisible();
  await captureScreen(page, 'messages-longest');
});

test('inbox thread with a photo', async ({ moderatorPage: page }) => {
  const account = await createUser({ handle: 'pennsylvania_railfan' });
  await sendMessage(account, {
    text: 'The roster lists this unit as retired, but it came through today.',
    photoKey: await uploadPhoto(account),
  });

  await page.goto(`/moderation/inbox/${account.id}`);
  await expect(page.getByText('@pennsylvania_railfan')).toBeVisible();
  await captureScreen(page, 'inbox-thread');

  await page.getByRole('button', { name: 'Open photo' }).click();
  await captureScreen(page, 'message-photo');
});

test('inbox thread of a suspended user', async ({ moderatorPage: page }) => {
  const account = await createUser();
  await sendMessage(account, { text: 'Why was my account suspended?' });
  await transformResponse<object>(page, `/threads/${account.id}`, (thread) => ({
    ...thread,
    isSuspended: true,
  }));
  await page.goto(`/moderation/inbox/${account.id}`);
  await expect(page.getByText('This account is suspended.')).toBeVisible();
  await captureScreen(page, 'inbox-thread-suspended');
});

test('message photo that fails to load', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.goto(`/message-photo/${randomUUID()}`);
  await expect(page.getByText('The photo didn’t load.')).toBeVisible();
  await captureScreen(page, 'message-photo-error');
});

test('inbox thread without messages', async ({ moderatorPage: page }) => {
  const account = await createUser();
  await page.goto(`/moderation/inbox/${account.id}`);
  await expect(page.getByText('goes out as the Rollby team')).toBeVisible();
  await captureScreen(page, 'inbox-thread-empty');

  await captureOfflineScreen(page, 'inbox-thread-offline');
});

testQueryStates({
  name: 'inbox-thread',
  path: `/moderation/inbox/${randomUUID()}`,
  apiPath: /^\/threads\//,
  role: 'moderator',
});
