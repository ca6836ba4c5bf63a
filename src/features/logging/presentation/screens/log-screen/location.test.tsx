import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { err, ok } from 'neverthrow';

import { emitAppState } from '@/test/app-state';
import { createPage } from '@/test/fake-api';
import {
  createApproximateLocationServices,
  createFakeServices,
  createLocationDeniedServices,
  DEVICE_POSITION,
} from '@/test/fake-services';
import {
  fillRequiredFields,
  postSighting,
  renderLogging,
} from '@/test/log-form';
import { pressButton } from '@/test/press';
import { createCurrentUser } from '@/test/users';

const TEN_MILES_NORTH = { lat: 41.302, lng: -83.417 };

describe('a trackside sighting', () => {
  test('is posted at the GPS position', async () => {
    const app = await renderLogging();
    await fillRequiredFields();

    expect(await postSighting(app)).toMatchObject(DEVICE_POSITION);
  });

  test('takes a new fix each time the form opens', async () => {
    const app = await renderLogging();
    await fillRequiredFields();
    await postSighting(app);
    app.services.location.getCurrentPosition.mockResolvedValue(
      ok(TEN_MILES_NORTH)
    );

    await act(() => router.push('/log'));
    await fillRequiredFields();

    expect(await postSighting(app)).toMatchObject(TEN_MILES_NORTH);
  });

  test('starts with the railroad that owns the track', async () => {
    await renderLogging({
      api: {
        getLocality: () => ({ locality: 'Fostoria, OH', trackRailroadId: 3 }),
      },
    });

    expect(
      await screen.findByRole('radio', { name: 'CSXT', checked: true })
    ).toBeOnTheScreen();
  });

  test('is posted where its pin is dragged', async () => {
    const app = await renderLogging();
    await fillRequiredFields();

    await pressButton('Adjust location');
    await fireEvent(
      await screen.findByRole('button', { name: 'Sighting location' }),
      'dragEnd',
      TEN_MILES_NORTH
    );
    await pressButton('Use this spot');

    expect(await postSighting(app)).toMatchObject(TEN_MILES_NORTH);
  });

  test('takes a manual pin when location is denied', async () => {
    const services = createLocationDeniedServices();
    const app = await renderLogging({ services });
    await fillRequiredFields();

    await pressButton('Drop a pin');
    await fireEvent(
      await screen.findByTestId('map'),
      'mapPress',
      TEN_MILES_NORTH
    );
    await pressButton('Use this spot');

    expect(await postSighting(app)).toMatchObject(TEN_MILES_NORTH);
  });

  test('refuses an approximate fix in the location picker', async () => {
    await renderLogging({ services: createApproximateLocationServices() });
    await pressButton('Drop a pin');

    await pressButton('Use current location');

    expect(
      await screen.findByText('Precise location is off')
    ).toBeOnTheScreen();
  });

  test('links to the system settings when precise location is off', async () => {
    const services = createApproximateLocationServices();
    await renderLogging({ services });
    await screen.findByText(/^Precise location is off/);

    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('does not prompt again on a return with precise location off', async () => {
    const services = createApproximateLocationServices();
    await renderLogging({ services });
    services.location.getCurrentPosition.mockClear();

    await emitAppState('active');

    expect(services.location.getCurrentPosition).not.toHaveBeenCalled();
  });

  test.each(['permission_denied', 'approximate_only'] as const)(
    'takes a fix after the system settings resolve %s',
    async (error) => {
      const services = createFakeServices();
      services.location.getCurrentPosition.mockResolvedValueOnce(err(error));
      await renderLogging({ services });

      await emitAppState('active');

      expect(
        await screen.findByRole('button', { name: 'Adjust location' })
      ).toBeOnTheScreen();
    }
  );

  test('shows the move hint for a pin that already has a town', async () => {
    await renderLogging({
      api: { getLocality: () => ({ locality: 'Fostoria, OH' }) },
    });

    await pressButton('Adjust location');

    expect(
      await screen.findByText('Tap the map, or hold and drag the pin.')
    ).toBeOnTheScreen();
  });

  test('shows the placement hint when there is no pin', async () => {
    const services = createLocationDeniedServices();
    await renderLogging({ services });

    await pressButton('Drop a pin');

    expect(
      await screen.findByText('Tap the map where the train was.')
    ).toBeOnTheScreen();
  });

  test('is posted at a searched town when location is denied', async () => {
    const town = { id: 1, name: 'Belen', state: 'NM', lat: 34.7, lng: -106.8 };
    const app = await renderLogging({
      services: createLocationDeniedServices(),
      api: { searchTowns: () => createPage([town]) },
    });
    await fillRequiredFields();

    await pressButton('Drop a pin');
    await pressButton('Find a town');
    await fireEvent.changeText(await screen.findByRole('searchbox'), 'belen');
    await pressButton('Belen, NM');
    await pressButton('Use this spot');

    expect(await postSighting(app)).toMatchObject({ lat: 34.7, lng: -106.8 });
  });

  test('requires a confirmation near home', async () => {
    await renderLogging({
      user: createCurrentUser({ homeLat: 41.159, homeLng: -83.417 }),
    });
    await fillRequiredFields();

    await pressButton('Post sighting');

    expect(
      await screen.findByText('This pin is near your home')
    ).toBeOnTheScreen();
  });
});
