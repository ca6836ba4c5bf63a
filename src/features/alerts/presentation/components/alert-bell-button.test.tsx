import { screen } from '@testing-library/react-native';

import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';
import { renderScreen } from '@/test/render-screen';
import { createChangePage, createSighting } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

import { AlertBellButton } from './alert-bell-button';

const { id } = createSighting();

async function renderBell(unreadCount) {
  const app = await renderScreen(AlertBellButton, {
    user: createCurrentUser(),
    Background: SightingSync,
    api: {
      countUnreadAlerts: () => ({ unreadCount }),
      listSightingChanges: () => createChangePage(),
    },
  });
  await app.advanceTime(100);
  return app;
}

test.each(['deleted', 'hidden'])(
  'stops counting the alert of a sighting that is %s',
  async (status) => {
    const app = await renderBell(1);
    await screen.findByRole('button', { name: 'Alerts, 1 unread' });
    app.api.handlers.countUnreadAlerts = () => ({ unreadCount: 0 });

    await app.emit('sighting:update', { id, status });

    expect(
      await screen.findByRole('button', { name: 'Alerts' })
    ).toBeOnTheScreen();
  }
);

test('more than a page of missed changes reloads the count', async () => {
  const app = await renderBell(1);
  await screen.findByRole('button', { name: 'Alerts, 1 unread' });
  app.api.handlers.countUnreadAlerts = () => ({ unreadCount: 0 });
  app.api.handlers.listSightingChanges = () =>
    createChangePage({ nextCursor: 'cursor' });

  await app.advanceTime(60_000);

  expect(
    await screen.findByRole('button', { name: 'Alerts' })
  ).toBeOnTheScreen();
});

test('a delete causes no request when no alert is unread', async () => {
  const app = await renderBell(0);

  await app.emit('sighting:update', { id, status: 'deleted' });

  expect(app.api.getInputs('countUnreadAlerts')).toHaveLength(1);
});
