import { fireEvent, screen } from '@testing-library/react-native';

import { RailroadPickerScreen } from '@/features/railroads/presentation/screens/railroad-picker-screen';
import {
  createMapSighting,
  FOSTORIA_HOME,
  queryPins,
  renderMap,
} from '@/test/map';
import { pressButton, pressControl } from '@/test/press';
import { RAILROADS } from '@/test/railroads';
import { createCurrentUser } from '@/test/users';

const user = createCurrentUser(FOSTORIA_HOME);

async function chooseFilter(name) {
  await pressButton(/^Time filter/);
  await pressControl('radio', name);
  await fireEvent(screen.getByText('Filters'), 'close');
}

test('25 mi keeps the 8 mi sighting and drops the 40 mi one', async () => {
  await renderMap(
    [
      createMapSighting(1, { distanceMi: 8 }),
      createMapSighting(2, { distanceMi: 40 }),
    ],
    { user }
  );

  await chooseFilter('25 mi');

  expect(queryPins()).toHaveLength(1);
});

test('the sheet names the distance filter', async () => {
  await renderMap([createMapSighting(1, { distanceMi: 8 })], { user });

  await chooseFilter('25 mi');

  expect(screen.getByText('Within 25 mi of home')).toBeOnTheScreen();
});

test('a filter applies to live pins', async () => {
  const app = await renderMap([], { user });
  await chooseFilter('10 mi');

  await app.emit('sighting:new', createMapSighting(1, { distanceMi: 11 }));
  await app.advanceTime(100);

  expect(queryPins()).toHaveLength(0);
});

test('a narrower time window applies offline', async () => {
  const app = await renderMap([
    createMapSighting(1),
    createMapSighting(2, { ageMinutes: 90 }),
  ]);
  await app.setOnline(false);

  await chooseFilter('1 h');

  expect(screen.getByText('1 sighting')).toBeOnTheScreen();
});

test('the CPKC filter keeps a KCS sighting and drops an NS one', async () => {
  const sightings = [
    createMapSighting(1, { railroadId: RAILROADS.KCS.id }),
    createMapSighting(2),
  ];
  await renderMap(sightings, { routes: { railroads: RailroadPickerScreen } });

  await pressButton('All railroads');
  await fireEvent.press(
    await screen.findByText('Canadian Pacific Kansas City')
  );
  await pressButton('Show CPKC');

  expect(await screen.findByText('Town 1')).toBeOnTheScreen();
  expect(screen.queryByText('Town 2')).toBeNull();
});

test('distance is disabled without a home', async () => {
  await renderMap([], { user: createCurrentUser() });

  await pressButton(/^Distance filter/);

  expect(screen.getByRole('radio', { name: '25 mi' })).toBeDisabled();
});

test('the distance prompt opens the home setting', async () => {
  const app = await renderMap([], { user: createCurrentUser() });
  await pressButton(/^Distance filter/);

  await pressButton('Set home');

  expect(app.getPathname()).toBe('/settings/home');
});

test('filters survive a restart', async () => {
  const app = await renderMap([]);
  await chooseFilter('7 d');
  await app.unmount();

  await renderMap([], { services: app.services });

  expect(
    screen.getByRole('button', { name: 'Time filter, 7 d' })
  ).toBeOnTheScreen();
});

test('the sheet shows the empty state when no sighting matches the filters', async () => {
  await renderMap([createMapSighting(1, { ageMinutes: 48 * 60 })]);

  expect(
    screen.getByText('No sightings match these filters')
  ).toBeOnTheScreen();
});

test('the empty state widens the filters', async () => {
  await renderMap([createMapSighting(1, { ageMinutes: 48 * 60 })]);

  await pressButton('Widen filters');

  expect(await screen.findByText('1 sighting')).toBeOnTheScreen();
});

test('a screen reader skips the backdrop', async () => {
  await renderMap([]);

  await pressButton(/^Time filter/);

  expect(screen.getByHintText(/^Tap to close/)).toHaveProp('accessible', false);
});
