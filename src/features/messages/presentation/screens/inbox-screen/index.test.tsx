import { screen, userEvent } from '@testing-library/react-native';

import { createPage, neverRespond } from '@/test/fake-api';
import { createMessage } from '@/test/messages';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { MessageListener } from '../../components/message-listener';
import { InboxThreadScreen } from '../inbox-thread-screen';
import { InboxScreen } from '.';

const QUESTION = createMessage({
  userId: 'amy',
  isFromTeam: false,
  text: 'A question',
});
const THREAD = {
  user: { id: 'amy', handle: 'ashland_amy', avatarUrl: null },
  isSuspended: false,
  unreadCount: 2,
  lastMessage: QUESTION,
};

function renderInbox(threads) {
  return renderScreen(InboxScreen, {
    user: createCurrentUser({ role: 'moderator' }),
    routes: { 'moderation/inbox/[userId]': InboxThreadScreen },
    Background: MessageListener,
    api: {
      listInboxThreads: () => createPage(threads),
      getThread: () => threads[0],
      listMessages: () => createPage([QUESTION]),
    },
  });
}

async function openThread() {
  await pressButton(/^@ashland_amy/);
}

test('lists a thread when its first message arrives', async () => {
  const app = await renderInbox([]);
  await screen.findByText('No messages yet');
  app.api.handlers.listInboxThreads = () => createPage([THREAD]);

  await app.emit('message:new', QUESTION);

  expect(
    await screen.findByRole('button', { name: /@ashland_amy · 2 unread/ })
  ).toBeOnTheScreen();
});

test("replies in the user's thread", async () => {
  const { api } = await renderInbox([THREAD]);
  await openThread();
  await userEvent.type(await screen.findByLabelText('Message'), 'Yes');

  await pressButton('Send');

  expect(api.getInputs('sendMessage')).toMatchObject([
    { path: { userId: 'amy' }, body: { text: 'Yes' } },
  ]);
});

test('labels a thread whose user is suspended', async () => {
  await renderInbox([{ ...THREAD, isSuspended: true }]);

  await openThread();

  expect(
    await screen.findByText('This account is suspended.')
  ).toBeOnTheScreen();
});

test('a thread has a title while it loads', async () => {
  const { api } = await renderInbox([THREAD]);
  api.handlers.getThread = neverRespond;

  await openThread();

  await screen.findByLabelText('Message');
  expect(
    screen.getByRole('heading', { name: 'Support inbox' })
  ).toBeOnTheScreen();
});
