import { fireEvent, screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';

import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';
import { createPage } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import {
  createEditedSighting,
  createSighting,
  createSightingLocomotive,
} from '@/test/sightings';
import { createCurrentUser } from '@/test/users';
import { createWatch } from '@/test/watchlist';

import { WatchlistScreen } from '.';

async function renderWatchlist(watch = createWatch()) {
  const result = await renderScreen(WatchlistScreen, {
    user: createCurrentUser(),
    Background: SightingSync,
    api: {
      listWatches: () => createPage([watch]),
      unwatchLocomotive: () => undefined,
    },
  });
  await screen.findByLabelText('NS 1069');
  return result;
}

test('shows when and where a unit was last seen', async () => {
  const observedAt = subMinutes(new Date(), 90).toISOString();

  await renderWatchlist(
    createWatch({ lastSighting: { observedAt, locality: 'Lima, OH' } })
  );

  expect(screen.getByText('1 h ago · Lima, OH')).toBeOnTheScreen();
});

test('shows a new sighting of a watched unit without a refresh', async () => {
  const app = await renderWatchlist();
  const sighting = createSighting({
    locality: 'Lima, OH',
    locomotives: [createSightingLocomotive({ number: '1069' })],
  });
  app.api.handlers.listWatches = () =>
    createPage([createWatch({ lastSighting: sighting })]);

  await app.emit('sighting:new', sighting);

  expect(await screen.findByText(/Lima, OH/)).toBeOnTheScreen();
});

test('removes a last sighting that is deleted while the list is open', async () => {
  const sighting = createSighting();
  const app = await renderWatchlist(createWatch({ lastSighting: sighting }));
  app.api.handlers.listWatches = () => createPage([createWatch()]);

  await app.emit('sighting:update', { id: sighting.id, status: 'deleted' });

  expect(await screen.findByText('No sightings yet')).toBeOnTheScreen();
});

test('removes a last sighting when an edit removes the unit from it', async () => {
  const sighting = createSighting({
    locomotives: [createSightingLocomotive({ number: '1069' })],
  });
  const app = await renderWatchlist(createWatch({ lastSighting: sighting }));
  app.api.handlers.listWatches = () => createPage([createWatch()]);
  const locomotives = [createSightingLocomotive({ number: '1096' })];

  await app.emit(
    'sighting:update',
    createEditedSighting(sighting, { locomotives })
  );

  expect(await screen.findByText('No sightings yet')).toBeOnTheScreen();
});

test('removes a last sighting that is deleted during a refetch', async () => {
  const app = await renderWatchlist();
  const sighting = createSighting({
    locomotives: [createSightingLocomotive({ number: '1069' })],
  });
  const staleResponse = Promise.withResolvers();
  app.api.handlers.listWatches = () => staleResponse.promise;
  await app.emit('sighting:new', sighting);
  await app.advanceTime(100);
  app.api.handlers.listWatches = () => createPage([createWatch()]);

  await app.emit('sighting:update', { id: sighting.id, status: 'deleted' });
  staleResponse.resolve(createPage([createWatch({ lastSighting: sighting })]));
  await app.advanceTime(100);

  expect(await screen.findByText('No sightings yet')).toBeOnTheScreen();
});

test.each([
  ['a new', 'sighting:new', createSighting()],
  ['an edited', 'sighting:update', createEditedSighting(createSighting(), {})],
  ['a deleted', 'sighting:update', { id: 'other', status: 'deleted' }],
])(
  'does not refetch for %s sighting of another unit',
  async (_description, eventName, change) => {
    const lastSighting = createSighting({ id: 'listed' });
    const app = await renderWatchlist(createWatch({ lastSighting }));

    await app.emit(eventName, change);

    expect(app.api.getInputs('listWatches')).toHaveLength(1);
  }
);

test("opens the unit's page", async () => {
  const { getPathname } = await renderWatchlist();

  await fireEvent.press(screen.getByText('SD70ACe · Virginian'));

  expect(getPathname()).toBe('/locomotive/NS/1069');
});

test('removes a unit after a confirmation', async () => {
  const { api } = await renderWatchlist();
  await pressButton('Stop watching NS 1069');
  api.handlers.listWatches = () => createPage([]);

  await pressButton('Stop watching');

  expect(await screen.findByText('No units watched')).toBeOnTheScreen();
});
