import { fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { ok } from 'neverthrow';

import { createLocationDeniedServices } from '@/test/fake-services';
import {
  createLocatedServices,
  createMapSighting,
  FOSTORIA_HOME,
  getCamera,
  queryPins,
  renderMap,
} from '@/test/map';
import { pressButton } from '@/test/press';
import { FOSTORIA } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

const GALESBURG = { lat: 40.94, lng: -90.36 };
const user = createCurrentUser(FOSTORIA_HOME);

function getFocusUrl({ id, lat, lng }) {
  return `/?focusId=${id}&focusLat=${lat}&focusLng=${lng}`;
}

describe('the first camera', () => {
  test("centers on the device's position", async () => {
    await renderMap([], { user, services: createLocatedServices(GALESBURG) });

    expect(getCamera().center).toEqual(GALESBURG);
  });

  test('centers on the device with precise location off', async () => {
    const services = createLocatedServices(GALESBURG);
    services.location.getPermissionStatus.mockResolvedValue('approximate_only');
    await renderMap([], { user, services });

    expect(getCamera().center).toEqual(GALESBURG);
  });

  test('centers on home when location is denied', async () => {
    await renderMap([], { user, services: createLocationDeniedServices() });

    expect(getCamera().center).toEqual(FOSTORIA);
  });

  test('centers on home when the device is abroad', async () => {
    await renderMap([], {
      user,
      services: createLocatedServices({ lat: 51.5, lng: 0 }),
    });

    expect(getCamera().center).toEqual(FOSTORIA);
  });

  test('shows the country without location or home', async () => {
    await renderMap([], { services: createLocationDeniedServices() });

    expect(getCamera().center).toEqual({ lat: 38.5, lng: -96 });
  });

  test('stays where the user moved it when a slow fix arrives', async () => {
    const services = createLocatedServices();
    services.location.getCurrentPosition.mockImplementation(() =>
      delay(5000).then(() => ok(FOSTORIA))
    );
    const app = await renderMap([], { services });
    await fireEvent(screen.getByTestId('map'), 'cameraMove', {
      center: GALESBURG,
      zoom: 10,
    });

    await app.advanceTime(5000);

    expect(getCamera().center).toEqual(GALESBURG);
  });
});

describe('the locate button', () => {
  test('moves to a new fix', async () => {
    const app = await renderMap([]);
    app.services.location.getCurrentPosition.mockResolvedValue(ok(GALESBURG));

    await pressButton('Go to my location');

    expect(getCamera()).toEqual({ center: GALESBURG, zoom: 11 });
  });

  test('links to Settings when location is denied', async () => {
    const app = await renderMap([], {
      services: createLocationDeniedServices(),
    });
    await pressButton('Go to my location');

    await pressButton('Open Settings');

    expect(app.services.openSystemSettings).toHaveBeenCalled();
  });
});

describe('a focused sighting', () => {
  test('centers the camera', async () => {
    const sighting = createMapSighting(1, GALESBURG);

    await renderMap([sighting], { url: getFocusUrl(sighting) });

    expect(getCamera()).toEqual({ center: GALESBURG, zoom: 13 });
  });

  test('shows although it is older than the time filter', async () => {
    const sighting = createMapSighting(1, { ageMinutes: 3 * 24 * 60 });

    await renderMap([], {
      url: getFocusUrl(sighting),
      api: { getSighting: () => sighting },
    });

    expect(queryPins()).toHaveLength(1);
  });

  test.each([
    '/?focusId=1&focusLat=north&focusLng=999',
    '/?focusLat=&focusLng=',
    '/?focusLat=41&focusLng=%20',
  ])('is ignored in the malformed link %s', async (url) => {
    await renderMap([], { url });

    expect(getCamera().center).toEqual(FOSTORIA);
  });
});
