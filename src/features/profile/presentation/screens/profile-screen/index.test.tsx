import { screen, userEvent } from '@testing-library/react-native';

import { createBadge, createProfile } from '@/test/community';
import { createPage, refuse } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { ProfileScreen } from '.';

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
])('a guest reaches %s', async (name, expectedPath) => {
  const app = await renderScreen(ProfileScreen);

  await userEvent.press(await screen.findByRole('button', { name }));

  expect(app.getPathname()).toBe(expectedPath);
});

test('shows the progress toward a locked badge', async () => {
  await renderOwnProfile();

  expect(await screen.findByText('7 of 100')).toBeOnTheScreen();
});

test('opens the Following list from its count', async () => {
  const app = await renderOwnProfile();

  await userEvent.press(
    await screen.findByRole('button', { name: '41 Following' })
  );

  expect(app.getSearchParams()).toMatchObject({ list: 'following' });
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

test('tells a suspended user why the counts are missing', async () => {
  await renderOwnProfile({
    getProfile: () => refuse(404, 'not_found'),
    listBadges: () => refuse(403, 'account_suspended'),
  });

  expect(
    await screen.findByText(/Your account is suspended/)
  ).toBeOnTheScreen();
});

test('offers a retry when the counts do not load', async () => {
  await renderOwnProfile({ getProfile: () => refuse(403, 'forbidden') });

  expect(
    await screen.findByRole('button', { name: 'Try again' })
  ).toBeOnTheScreen();
});
