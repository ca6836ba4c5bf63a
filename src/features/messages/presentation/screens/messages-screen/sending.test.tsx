import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createPage, neverRespond, throwApiError } from '@/test/fake-api';
import { createMessage } from '@/test/messages';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { MessageListener } from '../../components/message-listener';
import { MessagesScreen } from '.';

async function renderThread(api, services) {
  const app = await renderScreen(MessagesScreen, {
    user: createCurrentUser(),
    Background: MessageListener,
    services,
    api: {
      listMessages: () => createPage([]),
      uploadPhoto: () => ({ storageKey: 'key', width: 4, height: 3 }),
      ...api,
    },
  });
  await screen.findByLabelText('Message');
  return app;
}

function typeMessage(text) {
  return fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function pickPhoto() {
  await pressButton('Add a photo');
  await pressButton('Choose from library');
}

async function attachPhoto() {
  await pickPhoto();
  await screen.findByRole('button', { name: 'Remove photo' });
}

async function sendFailingMessage() {
  const app = await renderThread({
    sendMessage: () => throwApiError(500, 'internal_error'),
  });
  await typeMessage('Hello');
  await pressButton('Send');
  await screen.findByText(/^Not sent/);
  return app;
}

test('moves the text from the composer to the thread at once', async () => {
  await renderThread();
  await typeMessage('Hello');

  await pressButton('Send');

  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('sends a message only after the preceding one settles', async () => {
  const { api } = await renderThread({ sendMessage: neverRespond });

  for (const text of ['First', 'Second']) {
    await typeMessage(text);
    await pressButton('Send');
  }

  expect(api.getInputs('sendMessage')).toMatchObject([
    { body: { text: 'First' } },
  ]);
});

// Android resets a removed `numberOfLines` to 1, and then draws only one line.
test('sets no line limit on the empty composer', async () => {
  await renderThread();

  expect(screen.getByLabelText('Message')).not.toHaveProp('numberOfLines');
});

test.each([
  ['blank text', ' \n'],
  ['2,001 characters', 'a'.repeat(2001)],
])('disables Send for %s', async (_name, text) => {
  await renderThread();

  await typeMessage(text);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('disables Send while offline', async () => {
  const app = await renderThread();
  await typeMessage('Hello');

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('announces an uploaded photo', async () => {
  await renderThread();

  await attachPhoto();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Photo added'
  );
});

test('explains why the server refuses a photo', async () => {
  await renderThread({
    uploadPhoto: () => throwApiError(400, 'photo_invalid'),
  });

  await pickPhoto();

  expect(
    await screen.findByText('That photo can’t be used. Choose another one.')
  ).toBeOnTheScreen();
});

test('sends a photo without text', async () => {
  const { api } = await renderThread();
  await attachPhoto();

  await pressButton('Send');

  expect(api.getInputs('sendMessage')).toMatchObject([
    { body: { text: '', photoKey: 'key' } },
  ]);
});

test('retries a failed message with the same id', async () => {
  const { api } = await sendFailingMessage();

  await pressButton('Retry');

  const [first, retry] = api.getInputs('sendMessage');
  expect(first.body.id).toEqual(expect.any(String));
  expect(retry).toEqual(first);
});

test('clears the failure when the socket reports the message as delivered', async () => {
  const app = await sendFailingMessage();
  const [{ body }] = app.api.getInputs('sendMessage');
  app.api.handlers.listMessages = undefined;

  await app.emit('message:new', createMessage({ ...body, isFromTeam: false }));
  await app.advanceTime(1000);

  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(screen.queryByText(/^Not sent/)).toBeNull();
});

test('keeps a failed message through a restart', async () => {
  const app = await sendFailingMessage();
  await app.unmount();

  await renderThread({}, app.services);

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

test('keeps a draft through a restart', async () => {
  const app = await renderThread();
  await typeMessage('Half a thought');
  await app.unmount();

  await renderThread({}, app.services);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('removes a failed message that a refetch shows as delivered', async () => {
  const app = await sendFailingMessage();
  const [{ body }] = app.api.getInputs('sendMessage');
  const deliveredMessage = createMessage({ ...body, isFromTeam: false });
  app.api.handlers.listMessages = () => createPage([deliveredMessage]);
  await app.emit('connect');
  await app.advanceTime(1000);

  // Later messages push it off the loaded pages.
  app.api.handlers.listMessages = () => createPage([createMessage()]);
  await app.emit('connect');

  await screen.findByText('How can we help?');
  expect(screen.queryByText('Hello')).toBeNull();
});

test('sends the text alone when its photo has expired', async () => {
  const { api } = await renderThread({
    sendMessage: () => throwApiError(409, 'photo_missing'),
  });
  await attachPhoto();
  await typeMessage('Hello');
  await pressButton('Send');

  await pressButton('Send without photo');

  expect(api.getInputs('sendMessage')[1].body).toEqual({
    id: expect.any(String),
    text: 'Hello',
  });
});

test('retries without the expired photo after the text alone fails', async () => {
  const { api } = await renderThread({
    sendMessage: ({ body }) =>
      body.photoKey
        ? throwApiError(409, 'photo_missing')
        : throwApiError(500, 'internal_error'),
  });
  await attachPhoto();
  await typeMessage('Hello');
  await pressButton('Send');
  await pressButton('Send without photo');

  await pressButton('Retry');

  expect(api.getInputs('sendMessage')[2].body).toEqual({
    id: expect.any(String),
    text: 'Hello',
  });
});
