import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { AccountScreen } from '@/test/account-screen';
import { neverRespond } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

const user = createCurrentUser({ id: 'first' });

test('another account does not see the previous account’s responses', async () => {
  const app = await renderScreen(AccountScreen, { user });
  await screen.findByText('first sees railfan');
  app.api.handlers.getCurrentUser = neverRespond;

  await pressButton('Switch');

  expect(await screen.findByText('second sees nothing')).toBeOnTheScreen();
});

test('the stored cache of a signed-out account is erased at launch', async () => {
  const app = await renderScreen(AccountScreen, { user });
  await screen.findByText('first sees railfan');
  await app.advanceTime(5000);
  await app.unmount();
  app.services.secureStorage.items.clear();

  const guestApp = await renderScreen(AccountScreen, {
    services: app.services,
  });
  await guestApp.advanceTime(5000);

  expect(String(await AsyncStorage.getItem('query-cache'))).not.toContain(
    'railfan'
  );
});

test('signing out erases the cached photos', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await renderScreen(AccountScreen, { user });

  await pressButton('Sign out');

  await screen.findByText(/^guest sees/);
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});
