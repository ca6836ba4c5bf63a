import { fireEvent, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';

import { createWatch } from '@/test/alerts';
import { createPage } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { WatchlistScreen } from '.';

async function renderWatchlist(watch = createWatch()) {
  const result = await renderScreen(WatchlistScreen, {
    user: createCurrentUser(),
    api: {
      listWatches: () => createPage([watch]),
      unwatchLocomotive: () => undefined,
    },
  });
  await screen.findByRole('img', { name: 'NS 1069' });
  return result;
}

test('shows when and where a unit was last seen', async () => {
  const observedAt = subMinutes(new Date(), 90).toISOString();

  await renderWatchlist(
    createWatch({ lastSighting: { observedAt, locality: 'Lima, OH' } })
  );

  expect(screen.getByText('1 h ago · Lima, OH')).toBeOnTheScreen();
});

test("opens the unit's page", async () => {
  const { getPathname } = await renderWatchlist();

  await fireEvent.press(screen.getByText('SD70ACe · Virginian'));

  expect(getPathname()).toBe('/locomotive/NS/1069');
});

test('removes a unit after a confirmation', async () => {
  const { api } = await renderWatchlist();
  await fireEvent.press(
    screen.getByRole('button', { name: 'Stop watching NS 1069' })
  );
  api.handlers.listWatches = () => createPage([]);

  await fireEvent.press(
    await screen.findByRole('button', { name: 'Stop watching' })
  );

  expect(await screen.findByText('No units watched')).toBeOnTheScreen();
});
