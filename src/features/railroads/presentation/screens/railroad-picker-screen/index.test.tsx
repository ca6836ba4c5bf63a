import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';

import { throwApiError } from '@/test/fake-api';
import { pressButton, pressControl } from '@/test/press';
import { renderScreen } from '@/test/render-screen';

import { RailroadFilterChip } from '../../components/railroad-filter-chip';
import { RailroadPickerScreen } from '.';

function FilterScreen() {
  const [railroadIds, setRailroadIds] = useState([]);
  return (
    <RailroadFilterChip railroadIds={railroadIds} onChange={setRailroadIds} />
  );
}

async function openPicker(options) {
  const app = await renderScreen(FilterScreen, {
    routes: { railroads: RailroadPickerScreen },
    ...options,
  });
  await pressButton('All railroads');
  return app;
}

test('returns the chosen railroads to the screen that opened it', async () => {
  await openPicker();

  await pressControl('checkbox', 'BNSF Railway');
  await pressControl('checkbox', 'Union Pacific Railroad');
  await pressButton('Show 2 railroads');

  expect(
    await screen.findByRole('button', { name: 'Railroad filter, 2 railroads' })
  ).toBeOnTheScreen();
});

test('shows the empty state when no railroad matches the search', async () => {
  await openPicker();

  await userEvent.type(await screen.findByRole('searchbox'), 'zzzz');

  expect(await screen.findByText('No railroad matches')).toBeOnTheScreen();
});

test('offers a retry when the railroads do not load', async () => {
  await openPicker({
    api: { listRailroads: () => throwApiError(500, 'internal_error') },
  });

  expect(
    await screen.findByRole('button', { name: 'Try again' })
  ).toBeOnTheScreen();
});

test('shows the offline banner when the network disconnects', async () => {
  const app = await openPicker();

  await app.setOnline(false);

  expect(
    await screen.findByText('You’re offline. Showing saved results.')
  ).toBeOnTheScreen();
});

test('a link does not reopen a request that has ended', async () => {
  const app = await openPicker();
  await pressButton('Close');

  await act(() => router.navigate('/railroads'));

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test("exposes an option's details to a screen reader", async () => {
  await openPicker();

  expect(
    await screen.findByRole('checkbox', { name: 'BNSF Railway' })
  ).toHaveProp('accessibilityHint', 'BNSF · Class I');
});
