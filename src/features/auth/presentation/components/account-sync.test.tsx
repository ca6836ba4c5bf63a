import { screen } from '@testing-library/react-native';

import { AccountScreen } from '@/test/account-screen';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser, waitForSavedChange } from '@/test/users';

import { AccountSync } from './account-sync';

test("sends the device's time zone when the account has another", async () => {
  const { api } = await renderScreen(AccountSync, {
    user: createCurrentUser({ timeZone: 'Pacific/Pago_Pago' }),
  });

  await waitForSavedChange(api, { timeZone: 'America/New_York' });
});

test('does not show a guest the account of a save that ends after sign-out', async () => {
  const user = createCurrentUser({ timeZone: 'Pacific/Pago_Pago' });
  const response = Promise.withResolvers();
  const app = await renderScreen(AccountScreen, {
    user,
    Background: AccountSync,
    api: { updateCurrentUser: () => response.promise },
  });
  await waitForSavedChange(app.api, { timeZone: 'America/New_York' });
  app.api.handlers.getCurrentUser = undefined;
  await pressButton('Sign out');
  await screen.findByText('guest sees nothing');

  response.resolve({ ...user, timeZone: 'America/New_York' });
  await app.advanceTime(100);

  expect(screen.getByText('guest sees nothing')).toBeOnTheScreen();
});
