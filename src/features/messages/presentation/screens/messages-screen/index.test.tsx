import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { emitAppState } from '@/test/app-state';
import { createPage, throwApiError } from '@/test/fake-api';
import { createMessage } from '@/test/messages';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { MessageListener } from '../../components/message-listener';
import { MessagePhotoScreen } from '../message-photo-screen';
import { MessagesScreen } from '.';

const user = createCurrentUser();

function renderThread(messages, options) {
  return renderScreen(MessagesScreen, {
    user,
    route: 'messages',
    url: '/messages',
    Background: MessageListener,
    api: { listMessages: () => createPage(messages) },
    ...options,
  });
}

test('prompts a guest to sign in', async () => {
  const app = await renderThread([], { user: undefined });

  await pressButton('Sign in');

  expect(app.getPathname()).toBe('/sign-in');
});

test('shows a reply from the socket once, even if it arrives twice', async () => {
  const app = await renderThread([]);
  await screen.findByText('Talk to the Rollby team');
  app.api.handlers.listMessages = undefined;

  await app.emit('message:new', createMessage());
  await app.emit('message:new', createMessage());

  expect(await screen.findAllByText('How can we help?')).toHaveLength(1);
});

test('shows a toast for a reply while another screen is open', async () => {
  const app = await renderThread([], { url: '/' });
  await app.advanceTime(1000);

  await app.emit('message:new', createMessage());

  expect(
    await screen.findByText('New message from the Rollby team.')
  ).toBeOnTheScreen();
});

test('marks replies as read up to the newest', async () => {
  const { api } = await renderThread([
    createMessage({ id: 'newer', createdAt: '2027-01-10T13:00:00.000Z' }),
    createMessage({ id: 'older' }),
  ]);

  await screen.findByText('New');

  expect(api.getInputs('markMessagesRead')).toEqual([
    { path: { userId: user.id }, body: { until: '2027-01-10T13:00:00.000Z' } },
  ]);
});

test('leaves a reply unread while the app is in the background', async () => {
  const app = await renderThread([]);
  await screen.findByText('Talk to the Rollby team');
  app.api.handlers.listMessages = undefined;
  await emitAppState('background');

  await app.emit('message:new', createMessage());

  await screen.findByText('How can we help?');
  expect(app.api.getInputs('markMessagesRead')).toEqual([]);
});

test('shows that the team has read a message', async () => {
  await renderThread([
    createMessage({ isFromTeam: false, readAt: '2027-01-10T13:00:00.000Z' }),
  ]);

  expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
});

test('marks a reply as read after reconnecting', async () => {
  const app = await renderThread([]);
  await screen.findByText('Talk to the Rollby team');
  app.api.handlers.listMessages = undefined;
  app.api.handlers.markMessagesRead = () =>
    throwApiError(null, 'network_error');
  await app.emit('message:new', createMessage());
  await screen.findByText('How can we help?');
  await app.setOnline(false);
  app.api.handlers.markMessagesRead = jest.fn();

  await app.setOnline(true);

  expect(app.api.handlers.markMessagesRead).toHaveBeenCalledTimes(1);
});

test("opens a message's photo in the viewer", async () => {
  const photo = { storageKey: 'key', width: 4, height: 3 };
  const app = await renderThread([createMessage({ photo })], {
    routes: { 'message-photo/[storageKey]': MessagePhotoScreen },
  });

  await pressButton('Open photo');

  await screen.findByRole('button', { name: 'Close' });
  expect(app.getPathname()).toBe('/message-photo/key');
});

describe('a suspended user', () => {
  beforeEach(async () => {
    const app = await renderThread([], {
      user: { ...user, suspendedAt: '2027-01-10T12:00:00.000Z' },
    });
    await app.advanceTime(1000);
  });

  test('can write a message', () => {
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('cannot add a photo', () => {
    expect(screen.queryByRole('button', { name: 'Add a photo' })).toBeNull();
  });
});

test('announces the length limit once while the text exceeds it', async () => {
  await renderThread([]);
  const input = await screen.findByLabelText('Message');

  await fireEvent.changeText(input, 'a'.repeat(2002));
  await fireEvent.changeText(input, 'a'.repeat(2001));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Keep it to 2,000 characters.'],
  ]);
});

test('announces a reply in the open thread', async () => {
  const app = await renderThread([]);
  await screen.findByText('Talk to the Rollby team');

  await app.emit('message:new', createMessage());

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'New message: How can we help?'
  );
});

test.each([{ isFromTeam: false }, { userId: 'other-user' }])(
  'does not announce a message with %j',
  async (values) => {
    const app = await renderThread([]);
    await screen.findByText('Talk to the Rollby team');

    await app.emit('message:new', createMessage(values));

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  }
);
