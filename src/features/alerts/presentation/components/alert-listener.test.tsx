import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  createFakeServices,
  createNotificationLaunchServices,
} from '@/test/fake-services';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { AlertBellButton } from './alert-bell-button';
import { AlertListener } from './alert-listener';

const PAYLOAD = {
  id: 'alert-1',
  title: 'NS 8099 eastbound',
  body: 'Fostoria, OH · 10 mi from home · just now',
  path: '/sighting/abc',
};
const DEVICE_TOKEN = { token: 'phone', platform: 'ios' } as const;

function renderListener(options = {}) {
  return renderScreen(AlertBellButton, {
    user: createCurrentUser(),
    Background: AlertListener,
    ...options,
  });
}

test('shows an alert as a notification', async () => {
  const { emit, services } = await renderListener();

  await emit('alert:new', PAYLOAD);

  expect(services.push.showNotification).toHaveBeenCalledWith(PAYLOAD);
});

test.each([
  ['dismisses delivered notifications once signed out', undefined, 1],
  ['keeps delivered notifications while signed in', createCurrentUser(), 0],
])('%s', async (_name, user, expectedCount) => {
  const { advanceTime, services } = await renderListener({ user });

  await advanceTime(100);

  expect(services.push.dismissNotifications).toHaveBeenCalledTimes(
    expectedCount
  );
});

test('shows no notification while they are blocked', async () => {
  const services = createFakeServices();
  services.push.getPermissionStatus.mockResolvedValue('denied');
  const { emit, advanceTime } = await renderListener({ services });
  await advanceTime(100);

  await emit('alert:new', PAYLOAD);

  expect(services.push.showNotification).not.toHaveBeenCalled();
});

test('increments the unread count when an alert arrives', async () => {
  const countUnreadAlerts = jest.fn().mockReturnValue({ unreadCount: 1 });
  const { emit } = await renderListener({ api: { countUnreadAlerts } });
  await screen.findByRole('button', { name: 'Alerts, 1 unread' });
  countUnreadAlerts.mockReturnValue({ unreadCount: 2 });

  await emit('alert:new', PAYLOAD);

  expect(
    await screen.findByRole('button', { name: 'Alerts, 2 unread' })
  ).toBeOnTheScreen();
});

test('counts the alerts that arrived while disconnected', async () => {
  const countUnreadAlerts = jest.fn().mockReturnValue({ unreadCount: 1 });
  const { socket } = await renderListener({ api: { countUnreadAlerts } });
  await screen.findByRole('button', { name: 'Alerts, 1 unread' });
  countUnreadAlerts.mockReturnValue({ unreadCount: 4 });

  await act(() => socket.connect());

  expect(
    await screen.findByRole('button', { name: 'Alerts, 4 unread' })
  ).toBeOnTheScreen();
});

test('opens the sighting on a tap', async () => {
  const { services, getPathname } = await renderListener();

  await act(() => services.push.emitTap('/sighting/abc'));

  expect(getPathname()).toBe('/sighting/abc');
});

test.each(['/sighting/abc', '/'])(
  'opens %s when its tap launched the app',
  async (path) => {
    const services = createNotificationLaunchServices(path);

    const { getPathname } = await renderListener({ services });

    await waitFor(() => expect(getPathname()).toBe(path));
  }
);

test('the tap of a summary pops the stack to the map', async () => {
  const { services } = await renderListener();
  await act(() => services.push.emitTap('/sighting/abc'));

  await act(() => services.push.emitTap('/'));

  expect(router.canGoBack()).toBe(false);
});

test("registers the phone's token", async () => {
  const services = createFakeServices();
  services.push.getDeviceToken.mockResolvedValue(DEVICE_TOKEN);

  const { api } = await renderListener({ services });

  await waitFor(() =>
    expect(api.getInputs('registerDeviceToken')).toEqual([
      { body: DEVICE_TOKEN },
    ])
  );
});

test('registers no token for a guest', async () => {
  const services = createFakeServices();
  services.push.getDeviceToken.mockResolvedValue(DEVICE_TOKEN);

  const { api, advanceTime } = await renderListener({
    services,
    user: undefined,
  });
  await advanceTime(100);

  expect(api.getInputs('registerDeviceToken')).toEqual([]);
});
