import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { router } from 'expo-router';
import { err } from 'neverthrow';
import { AccessibilityInfo } from 'react-native';

import { TownPickerScreen } from '@/features/tracks/presentation/screens/town-picker-screen';
import { createPage, throwApiError } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser, waitForSavedChange } from '@/test/users';

import { HomeLocationScreen } from './home-location-screen';

const HOME = { homeLat: 40, homeLng: -90 };

function renderHome(values) {
  const user = createCurrentUser(values);
  return renderScreen(HomeLocationScreen, {
    route: 'settings/home',
    url: '/settings/home',
    routes: { towns: TownPickerScreen },
    user,
    api: { updateCurrentUser: ({ body }) => ({ ...user, ...body }) },
  });
}

test('saves the current location', async () => {
  const app = await renderHome();
  await pressButton('Use current location');
  await pressButton('Save home location');
  await waitForSavedChange(app.api, { homeLat: 41.157, homeLng: -83.417 });
});

test('saves a pin dropped on the map', async () => {
  const app = await renderHome();
  await fireEvent(await screen.findByTestId('map'), 'mapPress', {
    lat: 35,
    lng: -111,
  });
  await pressButton('Save home location');
  await waitForSavedChange(app.api, { homeLat: 35, homeLng: -111 });
});

async function searchTowns(app, towns) {
  app.api.handlers.searchTowns = () => createPage(towns);
  await pressButton('Find a town');
  await fireEvent.changeText(await screen.findByRole('searchbox'), 'belen');
}

test('saves a searched town', async () => {
  const app = await renderHome();
  await searchTowns(app, [
    { id: 1, name: 'Belen', state: 'NM', lat: 34.7, lng: -106.8 },
  ]);
  await pressButton('Belen, NM');
  await pressButton('Save home location');
  await waitForSavedChange(app.api, { homeLat: 34.7, homeLng: -106.8 });
});

test('announces a town search without results to a screen reader', async () => {
  await searchTowns(await renderHome(), []);
  await screen.findByText('No town matches');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'No town matches'
  );
});

test('saves a dragged pin', async () => {
  const app = await renderHome(HOME);
  await fireEvent(
    await screen.findByRole('button', { name: 'Home' }),
    'dragEnd',
    { lat: 41, lng: -91 }
  );
  await pressButton('Save home location');
  await waitForSavedChange(app.api, { homeLat: 41, homeLng: -91 });
});

test('removes the home after a confirmation', async () => {
  const app = await renderHome(HOME);
  await pressButton('Remove');
  await pressButton('Remove home location');
  await waitForSavedChange(app.api, { homeLat: null, homeLng: null });
});

test('reports a removal that fails after the screen has closed', async () => {
  const { api, advanceTime } = await renderHome(HOME);
  api.handlers.updateCurrentUser = () =>
    delay(5000).then(() => throwApiError(500, 'internal_error'));

  await pressButton('Remove');
  await pressButton('Remove home location');
  await act(() => router.replace('/settings'));
  await advanceTime(5000);

  expect(
    await screen.findByText('Something went wrong on our side. Try again.')
  ).toBeOnTheScreen();
});

test('links to the system settings when location is denied', async () => {
  const { services } = await renderHome();
  services.location.getCurrentPosition.mockResolvedValue(
    err('permission_denied')
  );
  await pressButton('Use current location');
  await pressButton('Open Settings');
  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('dismisses the notice of a denied location, which would cover the pin', async () => {
  const { services } = await renderHome();
  services.location.getCurrentPosition.mockResolvedValue(
    err('permission_denied')
  );
  await pressButton('Use current location');
  await pressButton('Not now');
  expect(screen.queryByText(/Location is off/)).toBeNull();
});

test('announces a location failure to a screen reader', async () => {
  const { services } = await renderHome();
  services.location.getCurrentPosition.mockResolvedValue(err('unavailable'));
  await pressButton('Use current location');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'No GPS fix. Tap the map or find a town.'
  );
});

test('explains a pin outside the service area', async () => {
  const { api } = await renderHome(HOME);
  api.handlers.updateCurrentUser = () => throwApiError(400, 'invalid_input');
  await pressButton('Save home location');
  expect(await screen.findByText(/covers the United States/)).toBeOnTheScreen();
});
