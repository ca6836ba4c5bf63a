import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createAlert } from '@/test/alerts';
import { emitAppState } from '@/test/app-state';
import { createPage } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { AlertListener } from '../../components/alert-listener';
import { AlertsScreen } from '.';

/** `markAlertsRead` makes `listAlerts` return one read alert. */
function renderAlerts(listAlerts) {
  return renderScreen(AlertsScreen, {
    route: 'alerts',
    url: '/alerts',
    user: createCurrentUser(),
    Background: AlertListener,
    api: {
      listAlerts,
      markAlertsRead() {
        listAlerts.mockReturnValue(createPage([createAlert({ isRead: true })]));
      },
    },
  });
}

/** Resolves once the server has marked the one listed alert as read. */
async function renderUnreadAlert() {
  const app = await renderAlerts(jest.fn(() => createPage([createAlert()])));
  await screen.findByRole('heading', { name: 'New' });
  await app.advanceTime(2000);
  return app;
}

test('keeps the New heading when a socket connection reloads the list', async () => {
  const { socket, advanceTime } = await renderUnreadAlert();

  await act(() => socket.connect());
  await advanceTime(100);

  expect(screen.getByRole('heading', { name: 'New' })).toBeOnTheScreen();
});

test('removes the New heading when the screen is opened again', async () => {
  const { advanceTime } = await renderUnreadAlert();
  await act(() => router.replace('/'));

  await act(() => router.push('/alerts'));
  await screen.findByText('Fostoria, OH');
  await advanceTime(100);

  expect(screen.queryByRole('heading', { name: 'New' })).toBeNull();
});

test('removes the New heading after a restart', async () => {
  const { services, unmount } = await renderUnreadAlert();
  await unmount();

  const { advanceTime } = await renderScreen(AlertsScreen, {
    user: createCurrentUser(),
    services,
    api: {
      listAlerts: () => createPage([createAlert({ isRead: true })]),
      markAlertsRead: () => undefined,
    },
  });
  await screen.findByText('Fostoria, OH');
  await advanceTime(100);

  expect(screen.queryByRole('heading', { name: 'New' })).toBeNull();
});

test('leaves an alert unread while the app is in the background', async () => {
  const listAlerts = jest.fn(() => createPage([]));
  const app = await renderAlerts(listAlerts);
  await app.advanceTime(100);

  await emitAppState('background');
  listAlerts.mockReturnValue(createPage([createAlert()]));
  await app.emit('alert:new', { id: 'a', title: 't', body: 'b', path: '/' });
  await app.advanceTime(100);

  expect(app.api.getInputs('markAlertsRead')).toEqual([]);
});
