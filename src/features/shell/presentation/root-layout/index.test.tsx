import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { createNotificationLaunchServices } from '@/test/fake-services';
import { pressButton } from '@/test/press';
import { renderApp } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

jest.mock('expo-splash-screen');

test('the app launches on the map', async () => {
  await renderApp();

  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

test('a launch hides the splash screen', async () => {
  await renderApp();

  await screen.findByTestId('map');
  expect(hideSplashScreen).toHaveBeenCalled();
});

test('a launch loads the railcams before the log form opens', async () => {
  const { api } = await renderApp();

  await waitFor(() => expect(api.getInputs('listRailcams')).toHaveLength(1));
});

test('the app launches when its stored theme cannot be read', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('I/O'));

  await renderApp();

  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

test('the app launches when its stored cache is malformed', async () => {
  await AsyncStorage.setItem('query-cache', '{"timestamp":0}');

  await renderApp();

  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

test('going back from a deep link opens the map', async () => {
  const app = await renderApp({ url: '/legal/privacy' });

  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

test('a notification that launches the app opens its screen', async () => {
  const services = createNotificationLaunchServices('/alerts');

  const app = await renderApp({ services, user: createCurrentUser() });

  await waitFor(() => expect(app.getPathname()).toBe('/alerts'));
});

test('a link to a picker, which has no request, opens the map', async () => {
  const app = await renderApp({ url: '/railroads' });

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});
