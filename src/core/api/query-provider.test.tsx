import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { AccountScreen } from '@/test/account-screen';
import { emitAppState } from '@/test/app-state';
import { neverRespond } from '@/test/fake-api';
import { createFakeServices } from '@/test/fake-services';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

test('a response is shown again after a restart', async () => {
  const user = createCurrentUser({ id: 'first' });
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

test('a launch removes the cache file of version 0.2.0', async () => {
  const services = createFakeServices();
  services.files.contents.set('query-cache.json', '{}');

  const app = await renderScreen(() => null, { services });
  await app.advanceTime(100);

  expect([...services.files.contents.keys()]).toEqual([]);
});

test('a root that unmounted in the background remounts in the foreground', async () => {
  const app = await renderScreen(() => null);
  await app.advanceTime(100);
  await emitAppState('background');
  await app.unmount();

  await renderScreen(() => null);

  expect(focusManager.isFocused()).toBe(true);
});
