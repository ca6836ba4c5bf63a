import { screen } from '@testing-library/react-native';

import { AccountScreen } from '@/test/account-screen';
import { createFakeServices } from '@/test/fake-services';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

const user = createCurrentUser({ id: 'first' });

test('signing out works when the keychain fails', async () => {
  const { services } = await renderScreen(AccountScreen, { user });
  jest
    .spyOn(services.secureStorage, 'removeItem')
    .mockRejectedValue(new Error('Keychain failed'));

  await pressButton('Sign out');

  expect(await screen.findByText(/^guest sees/)).toBeOnTheScreen();
});

test('the app starts as a guest when the keychain fails', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Keychain failed'));

  await renderScreen(AccountScreen, { services });

  expect(await screen.findByText('guest sees nothing')).toBeOnTheScreen();
});
