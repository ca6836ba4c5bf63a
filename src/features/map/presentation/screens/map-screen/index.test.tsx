import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { hasFillColor } from '@/test/elements';
import { createPage, neverRespond, throwApiError } from '@/test/fake-api';
import {
  createLocatedServices,
  createMapSighting,
  createPinSet,
  getCamera,
  queryPins,
  renderMap,
} from '@/test/map';
import { pressButton } from '@/test/press';
import { RAILROADS } from '@/test/railroads';
import { FOSTORIA } from '@/test/sightings';

describe('pins', () => {
  test('a pin opens its sighting', async () => {
    const sighting = createMapSighting(1);
    const app = await renderMap([sighting]);

    await pressButton(/^Sighting,/);

    expect(app.getPathname()).toBe(`/sighting/${sighting.id}`);
  });

  test('a cluster zooms in until its pins separate', async () => {
    await renderMap([
      createMapSighting(1),
      createMapSighting(2, { distanceMi: 2 }),
    ]);

    await pressButton('Group of 2 sightings');

    expect(queryPins()).toHaveLength(2);
  });

  test('50 sightings at one railcam are one cluster that lists all 50', async () => {
    const atRailcam = range(50).map((index) =>
      createMapSighting(index, { source: 'railcam' })
    );
    await renderMap([...atRailcam, createMapSighting(50, { distanceMi: 40 })]);

    await pressButton('Group of 50 sightings');

    expect(screen.getByText('50 sightings')).toBeOnTheScreen();
    expect(screen.getByText('At this spot')).toBeOnTheScreen();
  });

  test('shows a notice when the server truncates the pins', async () => {
    await renderMap([], {
      api: { listPins: () => createPinSet([], { isTruncated: true }) },
    });

    expect(await screen.findByText(/only the newest 25,000/)).toBeOnTheScreen();
  });

  describe('when only the national response is truncated', () => {
    const listPins = ({ query }) =>
      'west' in query
        ? createPinSet([createMapSighting(1)])
        : createPinSet([], { isTruncated: true });

    test("loads the viewport's pins", async () => {
      await renderMap([], { api: { listPins } });

      expect(await screen.findByText('1 sighting')).toBeOnTheScreen();
    });

    test('shows no truncation notice', async () => {
      await renderMap([], { api: { listPins } });
      await screen.findByText('1 sighting');

      expect(screen.queryByText(/only the newest/)).toBeNull();
    });
  });
});

describe('offline', () => {
  test('shows saved pins and rows after a restart', async () => {
    const services = createLocatedServices();
    const app = await renderMap([createMapSighting(1)], { services });
    await screen.findByText('Town 1');
    await app.advanceTime(5000);
    await app.unmount();
    services.network.setConnected(false);

    await renderMap([], { services, api: { listPins: neverRespond } });

    expect(await screen.findByText('Town 1')).toBeOnTheScreen();
  });

  test('mentions no saved results when it has none', async () => {
    const services = createLocatedServices();
    services.network.setConnected(false);

    await renderMap([], { services, api: { listPins: neverRespond } });

    expect(await screen.findByText('You’re offline.')).toBeOnTheScreen();
  });

  test('shows the offline banner without a network', async () => {
    const app = await renderMap([]);

    await app.setOnline(false);

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });
});

describe('the sheet', () => {
  test('counts only what is in view', async () => {
    await renderMap([
      createMapSighting(1),
      createMapSighting(2, { distanceMi: 400 }),
    ]);

    expect(screen.getByText('1 sighting')).toBeOnTheScreen();
  });

  test('loads its rows in one request', async () => {
    const app = await renderMap(
      range(3).map((index) => createMapSighting(index))
    );

    await screen.findByText('Town 2');

    expect(app.api.getInputs('listSightings')).toHaveLength(1);
  });

  test('keeps a row whose details do not load', async () => {
    await renderMap([createMapSighting(1)], {
      api: { listSightings: () => createPage([]) },
    });

    expect(await screen.findByText('Details aren’t loaded')).toBeOnTheScreen();
  });

  test('shows the railroad of a row whose details do not load', async () => {
    await renderMap([createMapSighting(1)], {
      api: { listSightings: () => createPage([]) },
    });

    await screen.findByText('Details aren’t loaded');

    expect(await screen.findByText('NS')).toBeOnTheScreen();
  });

  test('draws a row whose details do not load in its railroad’s colour', async () => {
    await renderMap([createMapSighting(1, { railroadId: RAILROADS.BNSF.id })], {
      api: { listSightings: () => createPage([]) },
    });

    const row = await screen.findByRole('button', {
      name: /BNSF.*Details aren’t loaded/,
    });

    expect(hasFillColor(row, '#F26522')).toBe(true);
  });

  test('moves the camera to the sightings outside an empty viewport', async () => {
    await renderMap([createMapSighting(1)]);
    await fireEvent(screen.getByTestId('map'), 'cameraMove', {
      center: { lat: 35, lng: -110 },
      zoom: 9,
    });

    await pressButton('Show me');

    expect(getCamera().center.lng).toBeCloseTo(FOSTORIA.lng);
  });

  test('loads the pins on retry after a failure', async () => {
    const app = await renderMap([], {
      api: { listPins: () => throwApiError(500, 'internal_error') },
    });
    await app.advanceTime(2000);
    app.api.handlers.listPins = () => createPinSet([createMapSighting(1)]);

    await pressButton('Try again');

    expect(await screen.findByText('1 sighting')).toBeOnTheScreen();
  });
});

test.each(['Town or locomotive', /^Time filter/])(
  'the panel of %s hides the map from a screen reader',
  async (name) => {
    await renderMap([]);
    const locateButton = screen.getByRole('button', {
      name: 'Go to my location',
    });

    await pressButton(name);

    expect(isHiddenFromAccessibility(locateButton)).toBe(true);
  }
);
