import { screen } from '@testing-library/react-native';

import { AccountScreen } from '@/test/account-screen';
import { throwApiError } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

const user = createCurrentUser({ id: 'first' });

test('a rejected token ends the session', async () => {
  await renderScreen(AccountScreen, {
    user,
    api: { getCurrentUser: () => throwApiError(401, 'unauthenticated') },
  });

  expect(await screen.findByText('guest sees nothing')).toBeOnTheScreen();
});
