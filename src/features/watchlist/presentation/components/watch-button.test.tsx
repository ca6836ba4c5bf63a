import { act, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { router } from 'expo-router';

import { createPage, throwApiError } from '@/test/fake-api';
import { createFakeServices } from '@/test/fake-services';
import { pressButton } from '@/test/press';
import { RAILROADS } from '@/test/railroads';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';
import { createWatch } from '@/test/watchlist';

import { WatchButton } from './watch-button';

const UNIT = { railroadId: RAILROADS.NS.id, number: '1069' };

function renderButton({ api = {}, ...options } = {}) {
  return renderScreen(() => <WatchButton {...UNIT} />, {
    user: createCurrentUser(),
    api: { listWatches: () => createPage([]), ...api },
    ...options,
  });
}

test('shows Watching before the server responds', async () => {
  await renderButton();

  await pressButton('Watch NS 1069');

  expect(await screen.findByText('Watching')).toBeOnTheScreen();
});

test('stops watching a watched unit', async () => {
  const { api } = await renderButton({
    api: { listWatches: () => createPage([createWatch()]) },
  });

  await pressButton('Stop watching NS 1069');

  await waitFor(() =>
    expect(api.getInputs('unwatchLocomotive')).toEqual([{ path: UNIT }])
  );
});

test('reverts when the watchlist is full', async () => {
  await renderButton({
    api: { watchLocomotive: () => throwApiError(409, 'watchlist_full') },
  });

  await pressButton('Watch NS 1069');

  await screen.findByText(
    'Your watchlist is full at 200 units. Remove one first.'
  );
  expect(await screen.findByText('Watch')).toBeOnTheScreen();
});

test('reports a watch that fails after the screen has closed', async () => {
  const { advanceTime } = await renderButton({
    api: {
      watchLocomotive: () =>
        delay(5000).then(() => throwApiError(500, 'internal_error')),
    },
  });

  await pressButton('Watch NS 1069');
  await act(() => router.replace('/roster'));
  await advanceTime(5000);

  expect(
    await screen.findByText('Something went wrong on our side. Try again.')
  ).toBeOnTheScreen();
});

test('asks for notification permission after the first watch', async () => {
  const services = createFakeServices();
  services.push.getPermissionStatus.mockResolvedValue('undetermined');
  await renderButton({ services, api: { watchLocomotive: () => undefined } });

  await pressButton('Watch NS 1069');

  await waitFor(() =>
    expect(services.push.requestPermission).toHaveBeenCalled()
  );
});

test('sends a guest to sign in', async () => {
  const { getPathname } = await renderButton({ user: undefined });

  await pressButton('Watch NS 1069');

  expect(getPathname()).toBe('/sign-in');
});
