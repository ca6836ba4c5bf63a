import { screen, userEvent } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { AccountScreen } from '@/test/account-screen';
import { neverRespond, throwApiError } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { createProfile } from '@/test/profiles';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { useProfile } from '../../data/use-profile';
import { useChangeFollow } from '../hooks/use-change-follow';
import { FollowButton } from './follow-button';

const profile = createProfile();

function ButtonScreen() {
  const isFollowed = useProfile(profile.id).data?.isFollowed;
  return (
    <FollowButton
      user={{ id: profile.id, handle: profile.handle, isFollowed }}
      onChange={useChangeFollow()}
    />
  );
}

function renderButton(api = {}, options = {}) {
  return renderScreen(ButtonScreen, {
    user: createCurrentUser(),
    api: { getProfile: () => profile, ...api },
    ...options,
  });
}

function findButton(name) {
  return screen.findByRole('button', { name, disabled: false });
}

test('shows Following before the server responds', async () => {
  await renderButton({ followUser: neverRespond });

  await userEvent.press(await findButton('Follow @iron_triangle'));

  expect(await screen.findByText('Following')).toBeOnTheScreen();
});

test('unfollows a followed user', async () => {
  const app = await renderButton({
    getProfile: () => ({ ...profile, isFollowed: true }),
  });

  await userEvent.press(await findButton('Unfollow @iron_triangle'));

  expect(app.api.getInputs('unfollowUser')).toEqual([
    { query: { followeeId: profile.id } },
  ]);
});

test('reverts a failed follow without a refetch', async () => {
  const app = await renderButton({
    followUser: () => throwApiError(500, 'internal_error'),
  });
  const button = await findButton('Follow @iron_triangle');
  app.api.handlers.getProfile = neverRespond;

  await userEvent.press(button);

  await screen.findByText('Something went wrong on our side. Try again.');
  expect(await screen.findByText('Follow')).toBeOnTheScreen();
});

test('sends an unfollow only after the preceding follow settles', async () => {
  const app = await renderButton({ followUser: neverRespond });

  await userEvent.press(await findButton('Follow @iron_triangle'));
  await userEvent.press(await findButton('Unfollow @iron_triangle'));

  await screen.findByText('Follow');
  expect(app.api.getInputs('unfollowUser')).toEqual([]);
});

test('sends a guest to sign in', async () => {
  const app = await renderButton({}, { user: undefined });

  await userEvent.press(await findButton('Follow @iron_triangle'));

  expect(app.getPathname()).toBe('/sign-in');
});

test('is disabled while offline', async () => {
  const app = await renderButton();
  const button = await findButton('Follow @iron_triangle');

  await app.setOnline(false);

  expect(button).toBeDisabled();
});

test('does not show a guest the revert of an unfollow that fails after sign-out', async () => {
  const app = await renderButton(
    {
      getProfile: () => ({ ...profile, isFollowed: true }),
      unfollowUser: () =>
        delay(5000).then(() => throwApiError(500, 'internal_error')),
    },
    { Background: AccountScreen }
  );
  await userEvent.press(await findButton('Unfollow @iron_triangle'));
  app.api.handlers.getProfile = () => profile;
  await pressButton('Sign out');
  await app.advanceTime(100);

  await app.advanceTime(5000);

  expect(screen.getByText('Follow')).toBeOnTheScreen();
});
