import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { InboxScreen } from '@/features/messages/presentation/screens/inbox-screen';
import { createPage } from '@/test/fake-api';
import { createMessage } from '@/test/messages';
import { pressButton, pressControl } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createSighting } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

import { ReportsScreen } from '.';

const SIGHTING = createSighting({ id: 'sighting-1', note: 'A rude note' });
const AUTHOR = {
  ...SIGHTING.author,
  id: 'author-1',
  bio: 'Buy my timetables',
  role: 'user',
  suspendedAt: null,
} as const;
const SUSPENDED_AUTHOR = { ...AUTHOR, suspendedAt: '2027-01-09T18:00:00.000Z' };

async function renderQueue(values = {}) {
  const report = {
    id: 'report-1',
    reason: 'Offensive or abusive',
    status: 'open' as const,
    reporterId: 'reporter-1',
    reporterHandle: 'reporter',
    user: AUTHOR,
    sightingId: SIGHTING.id,
    sighting: SIGHTING,
    createdAt: '2027-01-10T18:00:00.000Z',
    ...values,
  };
  const result = await renderScreen(ReportsScreen, {
    user: createCurrentUser({ role: 'moderator' }),
    routes: { 'moderation/inbox': InboxScreen },
    api: {
      listOpenReports: () => createPage([report]),
      listHiddenSightings: () => createPage([SIGHTING]),
      listSuspendedUsers: () => createPage([SUSPENDED_AUTHOR]),
    },
  });
  await screen.findByText('Reported by @reporter');
  return result;
}

test("shows a reported sighting's note", async () => {
  await renderQueue();

  expect(screen.getByText('A rude note')).toBeOnTheScreen();
});

test("shows a reported user's bio", async () => {
  await renderQueue({ sightingId: null, sighting: null });

  expect(screen.getByText('Buy my timetables')).toBeOnTheScreen();
});

test.each([
  ['Open', 'Dismiss', 'Dismiss report', 'dismissReport', 'report-1'],
  ['Open', 'Hide', 'Hide sighting', 'hideSighting', 'sighting-1'],
  ['Open', 'Suspend', 'Suspend user', 'suspendUser', 'author-1'],
  ['Hidden', 'Restore', 'Restore sighting', 'restoreSighting', 'sighting-1'],
  ['Suspended', 'Reinstate', 'Reinstate user', 'reinstateUser', 'author-1'],
] as const)(
  'under %s, %s then %s calls %s',
  async (segment, label, confirmLabel, operationId, id) => {
    const { api } = await renderQueue();
    await pressControl('radio', segment);

    await pressButton(label);
    await pressButton(confirmLabel);

    await waitFor(() =>
      expect(api.getInputs(operationId)).toEqual([{ path: { id } }])
    );
  }
);

test('removes the report once its sighting is hidden', async () => {
  const { api } = await renderQueue();
  api.handlers.hideSighting = () => undefined;
  api.handlers.listOpenReports = () => createPage([]);

  await pressButton('Hide');
  await pressButton('Hide sighting');

  expect(await screen.findByText('Clear signal')).toBeOnTheScreen();
});

test('offers no Hide for a deleted sighting', async () => {
  await renderQueue({ sighting: null });

  expect(screen.queryByRole('button', { name: 'Hide' })).toBeNull();
});

test('offers no Suspend for a suspended user', async () => {
  await renderQueue({ user: SUSPENDED_AUTHOR });

  expect(screen.queryByRole('button', { name: 'Suspend' })).toBeNull();
});

test('a suspension shows in an inbox that was loaded before it', async () => {
  const thread = { user: AUTHOR, unreadCount: 0, lastMessage: createMessage() };
  const { api } = await renderQueue();
  api.handlers.listInboxThreads = () => createPage([{ ...thread }]);
  api.handlers.suspendUser = () => {
    thread.isSuspended = true;
  };
  await act(() => router.push('/moderation/inbox'));
  await screen.findByText('Team: How can we help?');
  await act(() => router.back());

  await pressButton('Suspend');
  await pressButton('Suspend user');
  await act(() => router.push('/moderation/inbox'));

  expect(
    await screen.findByRole('button', { name: / · Suspended · / })
  ).toBeOnTheScreen();
});
