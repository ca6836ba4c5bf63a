import { act, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { LIGHT_COLORS } from '@/core/theme/colors';
import { hasFillColor } from '@/test/elements';
import { throwApiError } from '@/test/fake-api';
import {
  createMapSighting,
  createPinSet,
  queryPins,
  renderMap,
} from '@/test/map';
import { createChangePage } from '@/test/sightings';

/** The pin request stays pending until `resolvePins` is called. */
async function renderLoadingMap() {
  const pinResponse = Promise.withResolvers();
  const listPins = () => pinResponse.promise;
  const app = await renderMap([], { api: { listPins } });
  const resolvePins = async (sightings) => {
    pinResponse.resolve(createPinSet(sightings));
    await app.advanceTime(100);
  };
  return { ...app, resolvePins };
}

test('a new sighting appears without a reload', async () => {
  const app = await renderMap([]);

  await app.emit('sighting:new', createMapSighting(1));

  expect(await screen.findByText('1 sighting')).toBeOnTheScreen();
  expect(app.api.getInputs('listPins')).toHaveLength(1);
});

test('a sighting that is logged while the pins load is kept', async () => {
  const app = await renderLoadingMap();
  await app.emit('sighting:new', createMapSighting(1));

  await app.resolvePins([]);

  expect(queryPins()).toHaveLength(1);
});

test.each(['deleted', 'hidden'] as const)(
  'a slow response does not restore a %s sighting',
  async (status) => {
    const sighting = createMapSighting(1);
    const app = await renderLoadingMap();
    await app.emit('sighting:update', { id: sighting.id, status });

    await app.resolvePins([sighting]);

    expect(screen.getByText('0 sightings')).toBeOnTheScreen();
  }
);

test('a slow catch-up response does not restore a hidden sighting', async () => {
  const sighting = createMapSighting(1);
  const staleResponse = Promise.withResolvers();
  const app = await renderMap([sighting], {
    api: { listSightingChanges: () => staleResponse.promise },
  });

  await app.emit('sighting:update', { id: sighting.id, status: 'hidden' });
  staleResponse.resolve(createChangePage({ items: [sighting] }));
  await app.advanceTime(100);

  expect(screen.getByText('0 sightings')).toBeOnTheScreen();
});

test('a pin deleted while disconnected is removed on reconnect', async () => {
  const sighting = createMapSighting(1);
  const app = await renderMap([sighting], {
    api: {
      listSightingChanges: () => createChangePage(),
    },
  });
  await act(() => void app.socket.disconnect());
  app.api.handlers.listSightingChanges = () =>
    createChangePage({ items: [{ id: sighting.id, status: 'deleted' }] });

  await act(() => void app.socket.connect());

  expect(await screen.findByText('0 sightings')).toBeOnTheScreen();
});

test('a live sighting does not clear the error of a failed reload', async () => {
  const app = await renderMap([]);
  app.api.handlers.listPins = () => throwApiError(500, 'internal_error');
  await app.setOnline(false);
  await app.setOnline(true);
  await app.advanceTime(2000);
  await screen.findByText('The map couldn’t refresh.');

  await app.emit('sighting:new', createMapSighting(1));
  await screen.findByText('1 sighting');

  expect(screen.getByText('The map couldn’t refresh.')).toBeOnTheScreen();
});

test('the sheet shows the reconnecting status when the connection is lost', async () => {
  const app = await renderMap([]);

  await act(() => void app.socket.disconnect());

  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
});

test('a pin that is 59 minutes old changes color within two minutes', async () => {
  const app = await renderMap([createMapSighting(1, { ageMinutes: 59 })]);
  expect(hasFillColor(queryPins()[0], LIGHT_COLORS.pinFresh)).toBe(true);

  await app.advanceTime(2 * millisecondsInMinute);

  expect(hasFillColor(queryPins()[0], LIGHT_COLORS.pinRecent)).toBe(true);
});

test('a pin is removed when it leaves the time window', async () => {
  const app = await renderMap([
    createMapSighting(1, { ageMinutes: 24 * 60 - 1 }),
  ]);
  expect(queryPins()).toHaveLength(1);

  await app.advanceTime(2 * millisecondsInMinute);

  expect(queryPins()).toHaveLength(0);
});
