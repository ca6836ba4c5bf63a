import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { neverRespond, throwApiError } from '@/test/fake-api';
import { createFakeServices } from '@/test/fake-services';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { Button } from '../components/button';
import { Text } from '../components/text';
import { useSession } from '../session/session-context';
import { useApiQuery } from './use-api-query';
import { usePreviousData } from './use-previous-data';

function AccountScreen() {
  const { accountId, startSession, endSession } = useSession();
  const { data } = useApiQuery(
    'getCurrentUser',
    {},
    { placeholderData: usePreviousData() }
  );
  return (
    <>
      <Text>{`${accountId} sees ${data?.handle ?? 'nothing'}`}</Text>
      <Button
        label="Switch"
        onPress={() => startSession({ token: 'other', userId: 'second' })}
      />
      <Button label="Sign out" onPress={endSession} />
    </>
  );
}

const user = createCurrentUser({ id: 'first' });

test('another account does not see the previous account’s responses', async () => {
  const app = await renderScreen(AccountScreen, { user });
  await screen.findByText('first sees railfan');
  app.api.handlers.getCurrentUser = neverRespond;

  await pressButton('Switch');

  expect(await screen.findByText('second sees nothing')).toBeOnTheScreen();
});

test('a response is shown again after a restart', async () => {
  const app = await renderScreen(AccountScreen, { user });
  await screen.findByText('first sees railfan');
  await app.advanceTime(5000);
  await app.unmount();

  await renderScreen(AccountScreen, {
    user,
    services: app.services,
    api: { getCurrentUser: neverRespond },
  });

  expect(await screen.findByText('first sees railfan')).toBeOnTheScreen();
});

test('a rejected token ends the session', async () => {
  await renderScreen(AccountScreen, {
    user,
    api: { getCurrentUser: () => throwApiError(401, 'unauthenticated') },
  });

  expect(await screen.findByText('guest sees nothing')).toBeOnTheScreen();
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
