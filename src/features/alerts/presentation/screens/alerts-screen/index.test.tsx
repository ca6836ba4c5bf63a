import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';
import { createAlert } from '@/test/alerts';
import { createPage } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { RAILROADS } from '@/test/railroads';
import { renderScreen } from '@/test/render-screen';
import {
  createChangePage,
  createSighting,
  createSightingLocomotive,
} from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

import { AlertsScreen } from '.';

const NO_SIGHTING = { sighting: null, locomotive: null, distanceMi: null };

function renderAlerts(alerts, user = createCurrentUser()) {
  return renderScreen(AlertsScreen, {
    route: 'alerts',
    url: '/alerts',
    user,
    Background: SightingSync,
    api: {
      listAlerts: () => createPage(alerts),
      markAlertsRead: () => undefined,
      listSightingChanges: () => createChangePage(),
    },
  });
}

test('shows the direction and distance of a nearby train', async () => {
  await renderAlerts([createAlert()]);

  expect(await screen.findByText('Eastbound · 10 mi away')).toBeOnTheScreen();
});

test('shows the watched unit instead of the leader', async () => {
  const locomotive = { railroadId: RAILROADS.NS.id, number: '1069' };

  await renderAlerts([createAlert({ kind: 'watchlist', locomotive })]);

  expect(await screen.findByLabelText('NS 1069')).toBeOnTheScreen();
});

test('tags a nearby train that has a heritage unit', async () => {
  const locomotives = [createSightingLocomotive({ isHeritage: true })];
  await renderAlerts([
    createAlert({ sighting: createSighting({ locomotives }) }),
  ]);

  expect(await screen.findByText('Heritage')).toBeOnTheScreen();
});

test('opens the sighting', async () => {
  const alert = createAlert();
  const { getPathname } = await renderAlerts([alert]);

  await fireEvent.press(await screen.findByText('Fostoria, OH'));

  expect(getPathname()).toBe(`/sighting/${alert.sighting.id}`);
});

test.each(['deleted', 'hidden'])(
  'removes the alert of a sighting that is %s while the list is open',
  async (status) => {
    const alert = createAlert();
    const app = await renderAlerts([alert]);
    await screen.findByText('Fostoria, OH');

    await app.emit('sighting:update', { id: alert.sighting.id, status });

    expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  }
);

test('more than a page of missed changes reloads the alerts', async () => {
  const app = await renderAlerts([createAlert({ isRead: true })]);
  await screen.findByText('Fostoria, OH');
  app.api.handlers.listAlerts = () => createPage([]);
  app.api.handlers.listSightingChanges = () =>
    createChangePage({ nextCursor: 'cursor' });

  await app.advanceTime(60_000);

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

test('a slow response does not undo a delete', async () => {
  const alert = createAlert();
  const response = Promise.withResolvers();
  const app = await renderScreen(AlertsScreen, {
    user: createCurrentUser(),
    Background: SightingSync,
    api: { listAlerts: () => response.promise },
  });
  await app.advanceTime(100);

  await app.emit('sighting:update', {
    id: alert.sighting.id,
    status: 'deleted',
  });
  response.resolve(createPage([alert]));

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

test("shows an edit of an alert's sighting without a refresh", async () => {
  const alert = createAlert();
  const app = await renderAlerts([alert]);
  await screen.findByText('Fostoria, OH');

  await app.emit('sighting:update', { ...alert.sighting, direction: 'W' });

  expect(await screen.findByText('Westbound · 10 mi away')).toBeOnTheScreen();
});

test('shows the sighting count of a summary', async () => {
  await renderAlerts([
    createAlert({ ...NO_SIGHTING, kind: 'summary', sightingCount: 14 }),
  ]);

  expect(await screen.findByText('14 more sightings nearby')).toBeOnTheScreen();
});

test('opens the giveaways from a win', async () => {
  const { getPathname } = await renderAlerts([
    createAlert({
      ...NO_SIGHTING,
      kind: 'giveaway',
      giveawayTitle: 'Steam calendar',
    }),
  ]);

  await fireEvent.press(await screen.findByText('Steam calendar'));

  expect(getPathname()).toBe('/giveaways');
});

test('marks the alerts read up to the newest one shown', async () => {
  const { api } = await renderAlerts([
    createAlert({ id: 'newer', createdAt: '2027-01-10T18:00:00.000Z' }),
    createAlert({ id: 'older', createdAt: '2027-01-10T17:00:00.000Z' }),
  ]);

  await waitFor(() =>
    expect(api.getInputs('markAlertsRead')).toEqual([
      { body: { createdUntil: '2027-01-10T18:00:00.000Z' } },
    ])
  );
});

test('shows one heading each for the unread and the read alerts', async () => {
  await renderAlerts([
    createAlert({ id: 'first' }),
    createAlert({ id: 'second' }),
    createAlert({ id: 'third', isRead: true }),
    createAlert({ id: 'fourth', isRead: true }),
  ]);

  expect(
    await screen.findAllByRole('heading', { name: /^(New|Earlier)$/ })
  ).toHaveLength(2);
});

test('links the empty state to the settings', async () => {
  const { getPathname } = await renderAlerts([]);

  await pressButton('Set up alerts');

  expect(getPathname()).toBe('/settings');
});

test('offers the set-up when alerts are on without a home', async () => {
  await renderAlerts(
    [],
    createCurrentUser({ alertsOn: true, homeLat: null, homeLng: null })
  );

  expect(
    await screen.findByRole('button', { name: 'Set up alerts' })
  ).toBeOnTheScreen();
});

test('asks a guest to sign in', async () => {
  await renderScreen(AlertsScreen);

  expect(
    await screen.findByRole('button', { name: 'Sign in' })
  ).toBeOnTheScreen();
});
