import { act, screen, userEvent } from '@testing-library/react-native';

import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';
import { createPage } from '@/test/fake-api';
import { pressButton, pressControl } from '@/test/press';
import { RAILROADS } from '@/test/railroads';
import { renderScreen } from '@/test/render-screen';
import { createLocomotive, createTrainSymbol } from '@/test/roster';
import {
  createChangePage,
  createEditedSighting,
  createSighting,
  createSightingLocomotive,
} from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

import { RosterScreen } from '.';

async function enterSearchText(text) {
  await userEvent.paste(await screen.findByRole('searchbox'), text);
}

function renderHeritageUnit() {
  const unit = {
    locomotive: createLocomotive(),
    lastSightingId: createSighting().id,
    lastSeenAt: new Date().toISOString(),
    lastLocality: 'Fostoria, OH',
  };
  return renderScreen(RosterScreen, {
    Background: SightingSync,
    api: {
      listHeritageUnits: () => createPage([unit]),
      listSightingChanges: () => createChangePage(),
    },
  });
}

test('shows the heritage units seen lately before a search', async () => {
  await renderHeritageUnit();

  expect(await screen.findByText('Fostoria, OH · SD70ACe')).toBeOnTheScreen();
});

test('removes a heritage unit when an edit removes it from its sighting', async () => {
  const app = await renderHeritageUnit();
  await screen.findByText('Fostoria, OH · SD70ACe');
  app.api.handlers.listHeritageUnits = () => createPage([]);
  const locomotives = [createSightingLocomotive({ number: '1096' })];

  await app.emit(
    'sighting:update',
    createEditedSighting(createSighting(), { locomotives })
  );

  expect(await screen.findByText('None this week')).toBeOnTheScreen();
});

test.each([
  ['an edited', createEditedSighting(createSighting({ id: 'other' }), {})],
  ['a deleted', { id: 'other', status: 'deleted' }],
])(
  'does not refetch the heritage units for %s sighting of another unit',
  async (_description, change) => {
    const app = await renderHeritageUnit();
    await screen.findByText('Fostoria, OH · SD70ACe');

    await app.emit('sighting:update', change);

    expect(app.api.getInputs('listHeritageUnits')).toHaveLength(1);
  }
);

test('refetches the heritage units after more than a page of missed changes', async () => {
  const app = await renderHeritageUnit();
  await screen.findByText('Fostoria, OH · SD70ACe');
  app.api.handlers.listHeritageUnits = () => createPage([]);
  app.api.handlers.listSightingChanges = () =>
    createChangePage({ nextCursor: 'cursor' });

  await act(() => app.socket.connect());

  expect(await screen.findByText('None this week')).toBeOnTheScreen();
});

test("opens a result's page", async () => {
  const app = await renderScreen(RosterScreen, {
    api: { searchLocomotives: () => createPage([createLocomotive()]) },
  });

  await enterSearchText('virginian');
  await userEvent.press(await screen.findByText('Virginian'));

  expect(app.getPathname()).toBe('/locomotive/NS/1069');
});

test('keeps the search when the segment changes', async () => {
  await renderScreen(RosterScreen, {
    api: {
      searchTrainSymbols: ({ query }) =>
        createPage(query?.q === 'chief' ? [createTrainSymbol()] : []),
    },
  });

  await enterSearchText('chief');
  await pressControl('radio', 'Symbols');

  expect(
    await screen.findByText('Chicago, IL to Los Angeles, CA')
  ).toBeOnTheScreen();
});

test('prefills a new entry from a search without results', async () => {
  const app = await renderScreen(RosterScreen, {
    user: createCurrentUser(),
    api: { searchLocomotives: () => createPage([]) },
  });

  await enterSearchText('we 7016');
  await screen.findByText('No results — suggest a new entry');
  await pressButton('Suggest new');

  expect(app.getSearchParams()).toMatchObject({
    targetType: 'locomotive',
    railroadId: String(RAILROADS.WE.id),
    entryKey: '7016',
  });
});

test("does not show the previous search's results for an offline search", async () => {
  const app = await renderScreen(RosterScreen, {
    api: { searchLocomotives: () => createPage([createLocomotive()]) },
  });
  await enterSearchText('virginian');
  await screen.findByText('Virginian');
  await app.setOnline(false);

  await enterSearchText('4014');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('the offline banner mentions no saved results for an uncached search', async () => {
  const app = await renderScreen(RosterScreen);
  await app.setOnline(false);

  await enterSearchText('4014');

  expect(await screen.findByText('You’re offline.')).toBeOnTheScreen();
});

test('a pasted consist finds its leader', async () => {
  await renderScreen(RosterScreen, {
    api: {
      searchLocomotives: ({ query }) =>
        createPage(query?.q === 'NS 1069' ? [createLocomotive()] : []),
    },
  });

  await enterSearchText('NS 1069 (L), UP 5432 DPU');

  expect(await screen.findByText('Virginian')).toBeOnTheScreen();
});

test('opens the page of a unit that the roster lacks', async () => {
  const app = await renderScreen(RosterScreen, {
    api: { searchLocomotives: () => createPage([]) },
  });

  await enterSearchText('we 7016');
  await userEvent.press(await screen.findByLabelText('WE 7016'));

  expect(app.getPathname()).toBe('/locomotive/WE/7016');
});
