import { screen } from '@testing-library/react-native';

import { createBadge } from '@/test/badges';
import { createValidDraft } from '@/test/drafts';
import { createPage, throwApiError } from '@/test/fake-api';
import { pullToRefresh } from '@/test/list-gestures';
import { storeOutboxItems } from '@/test/outbox';
import { pressButton } from '@/test/press';
import { createProfile } from '@/test/profiles';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { ProfileScreen } from '.';

async function renderWithPendingSighting(operation = 'create') {
  await storeOutboxItems([createValidDraft()], { operation });
  return renderScreen(ProfileScreen, {
    user: createCurrentUser(),
    api: { listSightings: () => createPage([]) },
  });
}

function renderOwnProfile(api = {}, user = createCurrentUser()) {
  return renderScreen(ProfileScreen, {
    user,
    api: {
      getProfile: () => createProfile({ id: user.id }),
      listBadges: () => createPage([createBadge()]),
      listSightings: () => createPage([]),
      ...api,
    },
  });
}

test.each([
  ['Sign in', '/sign-in'],
  ['Settings', '/settings'],
])('a guest can open %s', async (name, expectedPath) => {
  const app = await renderScreen(ProfileScreen);

  await pressButton(name);

  expect(app.getPathname()).toBe(expectedPath);
});

test('shows the progress toward a locked badge', async () => {
  await renderOwnProfile();

  expect(await screen.findByText('7 of 100')).toBeOnTheScreen();
});

test.each([
  ['86 Followers', 'followers'],
  ['41 Following', 'following'],
])('the count "%s" opens the %s list', async (name, expectedList) => {
  const app = await renderOwnProfile();

  await pressButton(name);

  expect(app.getSearchParams()).toMatchObject({ list: expectedList });
});

test('lists a pending sighting instead of the empty state', async () => {
  await renderWithPendingSighting();

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.queryByText('No sightings yet')).toBeNull();
});

test.each(['create', 'update'])(
  'counts a queued %s as not sent',
  async (operation) => {
    await renderWithPendingSighting(operation);

    expect(
      await screen.findByText('1 sighting not sent yet')
    ).toBeOnTheScreen();
  }
);

test('links to the outbox while a sighting is pending', async () => {
  const app = await renderWithPendingSighting();

  await pressButton('Outbox');

  expect(app.getPathname()).toBe('/outbox');
});

test('reloads the counts on pull to refresh', async () => {
  const app = await renderOwnProfile();
  await screen.findByRole('button', { name: '86 Followers' });
  app.api.handlers.getProfile = () => createProfile({ followerCount: 87 });

  await pullToRefresh();

  expect(
    await screen.findByRole('button', { name: '87 Followers' })
  ).toBeOnTheScreen();
});

test('marks unread messages', async () => {
  await renderOwnProfile({
    getThread: () => ({
      user: createProfile(),
      isSuspended: false,
      unreadCount: 2,
    }),
  });

  expect(await screen.findByText('2 unread')).toBeOnTheScreen();
});

test.each([
  ['moderator', 1],
  ['user', 0],
])('a %s has %i Moderation rows', async (role, expectedCount) => {
  await renderOwnProfile({}, createCurrentUser({ role }));

  await screen.findByText('Logbook');

  expect(screen.queryAllByText('Moderation')).toHaveLength(expectedCount);
});

test('explains missing counts after a suspension during the session', async () => {
  await renderOwnProfile({
    getProfile: () => throwApiError(404, 'not_found'),
    listBadges: () => throwApiError(403, 'account_suspended'),
  });

  expect(
    await screen.findByText(/Your account is suspended/)
  ).toBeOnTheScreen();
});

test('offers a retry when the counts do not load', async () => {
  await renderOwnProfile({ getProfile: () => throwApiError(403, 'forbidden') });

  expect(
    await screen.findByRole('button', { name: 'Try again' })
  ).toBeOnTheScreen();
});

test('links a suspended user to the messages screen', async () => {
  const suspendedAt = '2027-01-10T12:00:00.000Z';
  const app = await renderOwnProfile({}, createCurrentUser({ suspendedAt }));

  await pressButton('Message the team');

  expect(app.getPathname()).toBe('/messages');
});

test('links a suspended user to the outbox', async () => {
  const suspendedAt = '2027-01-10T12:00:00.000Z';
  await storeOutboxItems([createValidDraft()]);
  const app = await renderOwnProfile({}, createCurrentUser({ suspendedAt }));
  await screen.findByText('Your account is suspended');

  await pressButton('Outbox');

  expect(app.getPathname()).toBe('/outbox');
});
