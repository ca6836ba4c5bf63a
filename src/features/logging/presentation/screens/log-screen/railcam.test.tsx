import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ok } from 'neverthrow';

import { createFakeServices, DEVICE_POSITION } from '@/test/fake-services';
import {
  BEREA_RAILCAM,
  fillRequiredFields,
  postSighting,
  renderLogging,
} from '@/test/log-form';
import { pressButton, pressControl } from '@/test/press';
import { RAILROADS } from '@/test/railroads';

const { NS, BNSF } = RAILROADS;

describe('a railcam sighting', () => {
  async function chooseRailcam(searchText, rowName) {
    await pressControl('radio', 'Railcam');
    await pressButton('Choose a railcam');
    await fireEvent.changeText(
      await screen.findByRole('searchbox'),
      searchText
    );
    await pressButton(rowName);
  }

  const getLocality = ({ query }) => ({
    locality: 'Ohio',
    trackRailroadId: (query.lat === BEREA_RAILCAM.lat ? NS : BNSF).id,
  });

  test('is posted at the railcam, not at the GPS position', async () => {
    const app = await renderLogging();
    await fillRequiredFields();

    await chooseRailcam('berea', /^Berea depot/);

    const { name, lat, lng } = BEREA_RAILCAM;
    expect(await postSighting(app)).toMatchObject({
      railcamName: name,
      lat,
      lng,
    });
  });

  test('starts with the railroad that owns the track at the railcam', async () => {
    await renderLogging({ api: { getLocality } });
    await screen.findByRole('radio', { name: 'BNSF', checked: true });

    await chooseRailcam('berea', /^Berea depot/);

    expect(
      await screen.findByRole('radio', { name: 'NS', checked: true })
    ).toBeOnTheScreen();
  });

  test('resets its railroad when the user returns to trackside', async () => {
    await renderLogging({ api: { getLocality } });
    await chooseRailcam('berea', /^Berea depot/);
    await screen.findByRole('radio', { name: 'NS', checked: true });

    await pressControl('radio', 'Trackside');

    expect(
      await screen.findByRole('radio', { name: 'BNSF', checked: true })
    ).toBeOnTheScreen();
  });

  test('needs a manual pin for a railcam outside the catalog', async () => {
    await renderLogging();

    await chooseRailcam('Depot cam', /^Use “Depot cam”/);

    expect(
      await screen.findByRole('button', { name: 'Drop a pin' })
    ).toBeOnTheScreen();
  });

  test('has no control that sets its pin to the phone’s position', async () => {
    await renderLogging();
    await pressControl('radio', 'Railcam');

    await pressButton('Drop a pin');

    expect(await screen.findByText('Where was it?')).toBeOnTheScreen();
    expect(screen.queryByText('Use current location')).toBeNull();
  });

  test('ignores a GPS fix that arrives late', async () => {
    const services = createFakeServices();
    const gpsFix = Promise.withResolvers();
    services.location.getCurrentPosition.mockReturnValue(gpsFix.promise);
    await renderLogging({ services });
    await pressControl('radio', 'Railcam');

    await act(() => gpsFix.resolve(ok(DEVICE_POSITION)));

    expect(
      screen.getByRole('button', { name: 'Drop a pin' })
    ).toBeOnTheScreen();
  });

  test('is the default for the next sighting', async () => {
    const app = await renderLogging();
    await fillRequiredFields();
    await chooseRailcam('berea', /^Berea depot/);
    await postSighting(app);

    await act(() => router.push('/log'));

    expect(
      await screen.findByRole('button', { name: 'Railcam, Berea depot' })
    ).toBeOnTheScreen();
  });
});
