import { screen, waitFor } from '@testing-library/react-native';

import { createPage } from '@/test/fake-api';
import { pressButton, pressControl } from '@/test/press';
import { createProfile } from '@/test/profiles';
import { renderScreen } from '@/test/render-screen';
import {
  completeSignIn,
  SIGN_IN_HANDLERS,
  SIGN_IN_ROUTES,
} from '@/test/sign-in';
import { createCurrentUser } from '@/test/users';
import { mockWindow } from '@/test/window';

import { FollowListScreen } from '.';

const user = createCurrentUser();
const follower = createProfile();

function renderList(ownerId, options = {}) {
  return renderScreen(FollowListScreen, {
    route: 'user/[id]/follows',
    url: `/user/${ownerId}/follows`,
    user,
    api: {
      ...SIGN_IN_HANDLERS,
      listFollowers: () => createPage([follower]),
      listFollowing: () => createPage([]),
    },
    ...options,
  });
}

test('switches to the Following list', async () => {
  await renderList(user.id);

  await pressControl('radio', 'Following');

  expect(await screen.findByText('Not following anyone yet')).toBeOnTheScreen();
});

test('removes a follower after a confirmation', async () => {
  const app = await renderList(user.id);

  await pressButton('More options for @iron_triangle');
  await pressButton('Remove follower');
  await pressButton('Remove');

  expect(app.api.getInputs('removeFollower')).toEqual([
    { path: { id: follower.id } },
  ]);
});

test("offers no removal in another user's list", async () => {
  await renderList('other-user');

  await screen.findByText('@iron_triangle');

  expect(screen.queryByRole('button', { name: /More options/ })).toBeNull();
});

test('follows a listed user optimistically', async () => {
  await renderList(user.id);

  await pressButton('Follow @iron_triangle');

  expect(
    await screen.findByRole('button', { name: 'Unfollow @iron_triangle' })
  ).toBeOnTheScreen();
});

test('keeps the Follow button beside the menu on a narrow screen', async () => {
  mockWindow({ width: 320 });

  await renderList(user.id);

  expect(
    await screen.findByRole('button', { name: 'Follow @iron_triangle' })
  ).toBeOnTheScreen();
});

test("completes a guest's follow after the sign-in", async () => {
  const { api } = await renderList('other-user', {
    user: undefined,
    routes: SIGN_IN_ROUTES,
  });
  await pressButton('Follow @iron_triangle');

  await completeSignIn();

  await waitFor(() =>
    expect(api.getInputs('followUser')).toEqual([
      { body: { followeeId: follower.id } },
    ])
  );
});
