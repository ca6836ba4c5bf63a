import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';

import { createPage, neverRespond, throwApiError } from '@/test/fake-api';
import { createMapSighting, getCamera, renderMap } from '@/test/map';
import { pressButton } from '@/test/press';
import { RAILROADS } from '@/test/railroads';

const BELEN = { lat: 34.66, lng: -106.77 };
const BIG_BOY = {
  id: 1,
  railroadId: RAILROADS.UP.id,
  number: '4014',
  model: 'Big Boy',
  scheme: null,
};

async function searchMap(text, api = {}) {
  const app = await renderMap([], {
    api: {
      searchTowns: () => createPage([]),
      searchLocomotives: () => createPage([]),
      ...api,
    },
  });
  await pressButton('Town or locomotive');
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
  await app.advanceTime(500);
  return app;
}

test('a town moves the map to it', async () => {
  await searchMap('belen', {
    searchTowns: () =>
      createPage([{ id: 1, name: 'Belen', state: 'NM', ...BELEN }]),
  });

  await fireEvent.press(await screen.findByText('Belen, NM'));

  expect(getCamera().center).toEqual(BELEN);
});

test('a locomotive moves the map to its last sighting', async () => {
  await searchMap('8099', {
    listSightings: () => createPage([createMapSighting(1, BELEN)]),
  });

  await fireEvent.press(await screen.findByText('Town 1'));

  expect(getCamera().center).toEqual(BELEN);
});

test('a slow response does not undo a delete', async () => {
  const sighting = createMapSighting(1);
  const response = Promise.withResolvers();
  const app = await searchMap('8099', {
    listSightings: () => response.promise,
  });

  await app.emit('sighting:update', { id: sighting.id, status: 'deleted' });
  response.resolve(createPage([sighting]));

  expect(await screen.findByText('Nothing matches “8099”')).toBeOnTheScreen();
});

test('reads a unit as the log form does', async () => {
  const app = await searchMap('csx #1776');

  expect(app.api.getInputs('listSightings')).toMatchObject([
    {
      query: {
        locomotiveRailroadId: RAILROADS.CSXT.id,
        locomotiveNumber: '1776',
      },
    },
  ]);
});

test('an unseen locomotive opens its roster page', async () => {
  const app = await searchMap('UP4014', {
    searchLocomotives: () => createPage([BIG_BOY]),
  });

  await fireEvent.press(await screen.findByText('Big Boy'));

  expect(app.getPathname()).toBe('/locomotive/UP/4014');
});

test.each([
  ['UP4014', 'Not seen yet, but in the roster'],
  ['4014', 'Not seen yet, but in the roster'],
  ['UP 401', 'Roster'],
  ['NS 4014', 'Roster'],
])(
  'a search for %j without sightings lists UP 4014 under %j',
  async (text, expectedHeading) => {
    await searchMap(text, { searchLocomotives: () => createPage([BIG_BOY]) });

    await screen.findByText('Big Boy');

    expect(screen.getByRole('heading')).toHaveTextContent(expectedHeading);
  }
);

test('does not label a locomotive as unseen when its sightings fail to load', async () => {
  const app = await searchMap('UP4014', {
    searchLocomotives: () => createPage([BIG_BOY]),
    listSightings: () => throwApiError(500, 'internal_error'),
  });

  await app.advanceTime(2000);

  expect(screen.getByText('That didn’t load')).toBeOnTheScreen();
});

test('does not label a locomotive as unseen when the connection fails before its sightings load', async () => {
  const app = await searchMap('UP4014', {
    searchLocomotives: () => createPage([BIG_BOY]),
    listSightings: () => throwApiError(null, 'network_error'),
  });
  await app.advanceTime(2000);

  expect(screen.getByText('Search needs a connection.')).toBeOnTheScreen();
});

test('names an entry that it cannot read', async () => {
  await searchMap('ZZZZ 12');

  expect(screen.getByText(/railroad in “ZZZZ 12”/)).toBeOnTheScreen();
});

test('shows the empty state when nothing matches', async () => {
  await searchMap('atlantis');

  expect(
    await screen.findByText('Nothing matches “atlantis”')
  ).toBeOnTheScreen();
});

test('finds the town on retry after a failure', async () => {
  const app = await searchMap('belen', {
    searchTowns: () => throwApiError(500, 'internal_error'),
  });
  await app.advanceTime(2000);
  app.api.handlers.searchTowns = () =>
    createPage([{ id: 1, name: 'Belen', state: 'NM', ...BELEN }]);

  await pressButton('Try again');

  expect(await screen.findByText('Belen, NM')).toBeOnTheScreen();
});

test('disables a roster entry while its railroad is unknown', async () => {
  await searchMap('4014', {
    listRailroads: neverRespond,
    searchLocomotives: () => createPage([BIG_BOY]),
  });

  expect(await screen.findByRole('button', { name: /Big Boy/ })).toBeDisabled();
});

test('a screen reader skips the backdrop', async () => {
  await searchMap('');

  const [backdrop] = screen.container.queryAll(
    ({ props }) => props.role === 'dialog'
  )[0].children;

  expect(isHiddenFromAccessibility(backdrop)).toBe(true);
});
