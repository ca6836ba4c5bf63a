import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createPage } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { ModerationScreen } from '.';

const COUNTS = {
  unreadThreadCount: 3,
  queuedProposalCount: 0,
  openReportCount: 2,
  awaitingDrawCount: 1,
};
const LOG_ENTRY = {
  id: 'entry-1',
  action: 'suspend_user',
  moderatorHandle: 'dispatcher',
  targetId: 'user-1',
  targetUserHandle: 'spammer',
  createdAt: '2027-01-10T18:00:00.000Z',
} as const;

function renderHub(user = createCurrentUser({ role: 'moderator' })) {
  return renderScreen(ModerationScreen, {
    user,
    api: {
      getModerationCounts: () => COUNTS,
      listModerationLog: () => createPage([LOG_ENTRY]),
    },
  });
}

test.each([
  /Support inbox.*3 unread/,
  /Edit queue.*All clear/,
  /Reports.*2 to review/,
  /Giveaways.*1 to draw/,
])('shows the count in the row %s', async (name) => {
  await renderHub();

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test.each([
  [/Support inbox/, '/moderation/inbox'],
  [/Edit queue/, '/moderation/edits'],
  [/Reports/, '/moderation/reports'],
  [/Giveaways/, '/moderation/giveaways'],
])('the row %s opens %s', async (name, pathname) => {
  const { getPathname } = await renderHub();

  await pressButton(name);

  expect(getPathname()).toBe(pathname);
});

test('reloads the counts on return from a queue', async () => {
  const { api } = await renderHub();
  await fireEvent.press(await screen.findByText('2 to review'));
  api.handlers.getModerationCounts = () => ({ ...COUNTS, openReportCount: 1 });

  await act(() => router.back());

  expect(await screen.findByText('1 to review')).toBeOnTheScreen();
});

test('shows a new report while the hub stays open', async () => {
  const { api, advanceTime } = await renderHub();
  await screen.findByText('2 to review');
  api.handlers.getModerationCounts = () => ({ ...COUNTS, openReportCount: 3 });

  await advanceTime(10_000);

  expect(await screen.findByText('3 to review')).toBeOnTheScreen();
});

test.each([
  ['action', 'Suspended @spammer'],
  ['moderator', /^@dispatcher/],
])('shows the %s of a log entry', async (_name, expected) => {
  await renderHub();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('refuses a user who is not a moderator', async () => {
  await renderHub(createCurrentUser());

  expect(await screen.findByText('Moderators only')).toBeOnTheScreen();
});
