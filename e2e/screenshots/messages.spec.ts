import { randomUUID } from 'node:crypto';

import {
  captureScreen,
  createUser,
  expect,
  failResponse,
  getDemoAccount,
  pickPhotos,
  setOffline,
  test,
  testQueryStates,
  uploadPhoto,
} from '../support';

const MESSAGES_PATH = /^\/threads\/.+\/messages$/;

const SCREENS = [
  {
    name: 'messages',
    path: '/messages',
    apiPath: MESSAGES_PATH,
    role: 'user',
    emptyText: 'Talk to the Rollby team',
  },
  {
    name: 'inbox',
    path: '/moderation/inbox',
    apiPath: '/moderation/threads',
    role: 'moderator',
    emptyText: 'No messages yet',
  },
] as const;

for (const screen of SCREENS) {
  const { name, path, role } = screen;
  test(`${name} loaded and offline`, async ({ createDevice }) => {
    const page = await createDevice({ account: await getDemoAccount(role) });
    await page.goto(path);
    await expect(page.getByText('Good idea')).toBeVisible();
    await captureScreen(page, name);

    await setOffline(page, true);
    await captureScreen(page, `${name}-offline`);
  });

  testQueryStates(screen);
}

test('messages as a guest', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/messages');
  await expect(page.getByText('Message the Rollby team')).toBeVisible();
  await captureScreen(page, 'messages-guest');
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
  await captureScreen(page, 'messages-longest');
});

test('inbox thread with a photo', async ({ createDevice }) => {
  const account = await createUser({ handle: 'pennsylvania_railfan' });
  await account.api.post(`/threads/${account.id}/messages`, {
    id: randomUUID(),
    text: 'The roster lists this unit as retired, but it came through today.',
    photoKey: await uploadPhoto(account),
  });
  const page = await createDevice({
    account: await getDemoAccount('moderator'),
  });
  await page.goto(`/moderation/inbox/${account.id}`);
  await expect(page.getByText('@pennsylvania_railfan')).toBeVisible();
  await captureScreen(page, 'inbox-thread');

  await page.getByRole('button', { name: 'Open photo' }).click();
  await captureScreen(page, 'message-photo');
});
