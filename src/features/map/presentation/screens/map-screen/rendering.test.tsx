import { fireEvent, screen } from '@testing-library/react-native';
import Supercluster from 'supercluster';

import { SightingPin } from '@/features/sightings/presentation/components/sighting-pin';
import { formatSightingCaption } from '@/features/sightings/presentation/formatters';
import { createPage } from '@/test/fake-api';
import { createMapSighting, getCamera, renderMap } from '@/test/map';

// A marker renders SightingPin, and a row formats one caption, once per render.
jest.mock('@/features/sightings/presentation/components/sighting-pin', () => ({
  SightingPin: jest.fn(() => null),
}));
jest.mock('@/features/sightings/presentation/formatters', () => {
  const formatters = jest.requireActual(
    '@/features/sightings/presentation/formatters'
  );
  return {
    ...formatters,
    formatSightingCaption: jest.fn(formatters.formatSightingCaption),
  };
});

const OLDER_SIGHTINGS = [
  createMapSighting(1, { distanceMi: 20, ageMinutes: 120, direction: 'N' }),
  createMapSighting(2, { distanceMi: -20, ageMinutes: 180, direction: 'S' }),
];
const LIVE_SIGHTING = createMapSighting(3, { direction: 'W' });

async function receiveLiveSighting() {
  const app = await renderMap(OLDER_SIGHTINGS);
  await screen.findByText('Town 2');
  jest.mocked(SightingPin).mockClear();
  jest.mocked(formatSightingCaption).mockClear();
  app.api.handlers.listSightings = () => createPage([LIVE_SIGHTING]);

  await app.emit('sighting:new', LIVE_SIGHTING);
  await screen.findByText('Town 3');
}

function getRenderedDirections(render) {
  return new Set(
    jest.mocked(render).mock.calls.map(([{ direction }]) => direction)
  );
}

test('a live pin renders only its own marker', async () => {
  await receiveLiveSighting();

  expect(getRenderedDirections(SightingPin)).toEqual(new Set(['W']));
});

test('a live pin renders only its own row', async () => {
  await receiveLiveSighting();

  expect(getRenderedDirections(formatSightingCaption)).toEqual(new Set(['W']));
});

describe('the pins are not clustered again', () => {
  afterEach(() => jest.mocked(Supercluster.prototype.load).mockRestore());

  test('as time passes', async () => {
    const app = await renderMap(OLDER_SIGHTINGS);
    const load = jest.spyOn(Supercluster.prototype, 'load');

    await app.advanceTime(120_000);

    expect(load).not.toHaveBeenCalled();
  });

  test('after a pan', async () => {
    await renderMap(OLDER_SIGHTINGS);
    const load = jest.spyOn(Supercluster.prototype, 'load');
    const { center, zoom } = getCamera();

    await fireEvent(screen.getByTestId('map'), 'cameraMove', {
      center: { ...center, lng: center.lng + 0.3 },
      zoom,
    });

    expect(load).not.toHaveBeenCalled();
  });
});
