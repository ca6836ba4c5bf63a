import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { throwApiError } from '@/test/fake-api';
import { createFakeServices } from '@/test/fake-services';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser, waitForSavedChange } from '@/test/users';

import { AlertSettings } from '.';

async function renderSettings(values = {}, services = createFakeServices()) {
  const user = createCurrentUser({
    homeLat: 41.15,
    homeLng: -83.41,
    ...values,
  });
  const result = await renderScreen(AlertSettings, {
    user,
    services,
    api: { updateCurrentUser: ({ body }) => ({ ...user, ...body }) },
  });
  await screen.findByText('Nearby alerts');
  await result.advanceTime(100);
  return result;
}

function getToggle(name = 'Nearby alerts') {
  return screen.getByRole('switch', { name });
}

function createBlockedServices() {
  const services = createFakeServices();
  services.push.getPermissionStatus.mockResolvedValue('denied');
  return services;
}

async function denyPermissionPrompt() {
  const app = await renderSettings();
  app.services.push.requestPermission.mockResolvedValue('denied');
  app.services.push.getPermissionStatus.mockResolvedValue('denied');
  await fireEvent(getToggle(), 'valueChange', true);
  return app;
}

test('turns nearby alerts on', async () => {
  const { api } = await renderSettings();

  await fireEvent(getToggle(), 'valueChange', true);

  await waitForSavedChange(api, { alertsOn: true });
});

test('shows Blocked when the user denies the prompt', async () => {
  await denyPermissionPrompt();

  expect(await screen.findByText('Blocked')).toBeOnTheScreen();
});

test('stays off when the user denies the prompt', async () => {
  const { api } = await denyPermissionPrompt();

  await screen.findByText('Blocked');
  expect(api.getInputs('updateCurrentUser')).toEqual([]);
});

test("links to the phone's settings while blocked", async () => {
  const { services } = await renderSettings({}, createBlockedServices());

  await pressButton('Open Settings');

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('can be turned off while blocked', async () => {
  const { api } = await renderSettings(
    { alertsOn: true },
    createBlockedServices()
  );

  await fireEvent(getToggle(), 'valueChange', false);

  await waitForSavedChange(api, { alertsOn: false });
});

test('is disabled without a home', async () => {
  await renderSettings({ homeLat: null, homeLng: null });

  expect(getToggle()).toBeDisabled();
});

test('prompts a user without a home to set one', async () => {
  await renderSettings({ homeLat: null, homeLng: null });

  expect(screen.getByRole('button', { name: 'Set home' })).toBeOnTheScreen();
});

test('reverts the toggle when the save fails', async () => {
  const { api } = await renderSettings();
  api.handlers.updateCurrentUser = () => throwApiError(500, 'internal_error');

  await fireEvent(getToggle(), 'valueChange', true);

  await screen.findByText('Something went wrong on our side. Try again.');
  await waitFor(() => expect(getToggle()).not.toBeChecked());
});

test('reports a save that fails after the screen has closed', async () => {
  const { api, advanceTime } = await renderSettings({ alertsOn: true });
  api.handlers.updateCurrentUser = () =>
    delay(5000).then(() => throwApiError(500, 'internal_error'));

  await fireEvent(getToggle(), 'valueChange', false);
  await act(() => router.replace('/profile'));
  await advanceTime(5000);

  expect(
    await screen.findByText('Something went wrong on our side. Try again.')
  ).toBeOnTheScreen();
});

test('saves the radius when the slider is released', async () => {
  const { api } = await renderSettings({ alertsOn: true });

  await fireEvent(
    screen.getByTestId('radius-slider', { includeHiddenElements: true }),
    'slidingComplete',
    60
  );

  await waitForSavedChange(api, { alertRadiusMi: 60 });
});

test.each([
  ['increment', 25, 30],
  ['decrement', 25, 20],
  ['increment', 98, 100],
])(
  "saves a screen reader's %s of the radius from %d to %d",
  async (actionName, alertRadiusMi, expected) => {
    const { api, advanceTime } = await renderSettings({
      alertsOn: true,
      alertRadiusMi,
    });

    await fireEvent(
      screen.getByRole('adjustable', { name: 'Radius from home' }),
      'accessibilityAction',
      { nativeEvent: { actionName } }
    );
    await advanceTime(1000);

    await waitForSavedChange(api, { alertRadiusMi: expected });
  }
);

test("saves a screen reader's radius when the screen closes at once", async () => {
  const { api } = await renderSettings({ alertsOn: true });
  await fireEvent(
    screen.getByRole('adjustable', { name: 'Radius from home' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'increment' } }
  );

  await act(() => router.replace('/profile'));

  await waitForSavedChange(api, { alertRadiusMi: 30 });
});

test('starts quiet hours at 22:00-07:00', async () => {
  const { api } = await renderSettings();

  await fireEvent(getToggle('Quiet hours'), 'valueChange', true);

  await waitForSavedChange(api, { quietStart: '22:00', quietEnd: '07:00' });
});

test('saves both quiet times when one changes', async () => {
  const { api } = await renderSettings({
    quietStart: '22:00',
    quietEnd: '07:00',
  });

  await fireEvent(
    screen.getByLabelText('Quiet hours end'),
    'change',
    new Date(2000, 0, 1, 6, 30)
  );

  await waitForSavedChange(api, { quietStart: '22:00', quietEnd: '06:30' });
});

test('disables the quiet times while offline', async () => {
  const app = await renderSettings({ quietStart: '22:00', quietEnd: '07:00' });

  await app.setOnline(false);

  expect(screen.getByLabelText('Quiet hours end')).toBeDisabled();
});

test('announces the block when the user denies the prompt', async () => {
  await denyPermissionPrompt();

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Notifications are blocked on this phone.'
    )
  );
});
