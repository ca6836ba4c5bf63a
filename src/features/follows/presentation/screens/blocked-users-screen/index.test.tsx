import { screen } from '@testing-library/react-native';

import { createPage } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { createProfile } from '@/test/profiles';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { BlockedUsersScreen } from '.';

test('removes an unblocked user from the list', async () => {
  let blockedUsers = [createProfile()];
  await renderScreen(BlockedUsersScreen, {
    user: createCurrentUser(),
    api: {
      listBlockedUsers: () => createPage(blockedUsers),
      unblockUser: () => void (blockedUsers = []),
    },
  });

  await pressButton('Unblock @iron_triangle');

  expect(
    await screen.findByText('You haven’t blocked anyone')
  ).toBeOnTheScreen();
});
