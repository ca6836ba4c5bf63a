import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { AccountScreen } from '@/test/account-screen';
import { createPage, neverRespond, throwApiError } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { renderSighting } from '@/test/sighting-screen';
import { createSighting } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

import { SightingListScreen } from '../../components/sighting-list-screen';

const sighting = createSighting();
const MISSING_TITLE = 'This sighting isn’t available';
const HIDDEN_TITLE = 'This sighting is hidden';

test('shows a skeleton while it loads', async () => {
  await renderSighting(sighting, { api: { getSighting: neverRespond } });

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test.each([
  [404, 'not_found', MISSING_TITLE],
  [400, 'invalid_input', MISSING_TITLE],
  [404, 'sighting_hidden', HIDDEN_TITLE],
])('after a %i %s response, shows "%s"', async (status, code, title) => {
  const getSighting = () => throwApiError(status, code);

  await renderSighting(sighting, { api: { getSighting } });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('does not show a guest the sighting that an account loaded', async () => {
  const app = await renderSighting(sighting, {
    user: createCurrentUser(),
    Background: AccountScreen,
  });
  await screen.findByText('NS eastbound');
  app.api.handlers.getSighting = neverRespond;

  await pressButton('Sign out');
  await app.advanceTime(100);

  expect(screen.queryByText('NS eastbound')).not.toBeOnTheScreen();
});

test('loads on a retry after a failure', async () => {
  const getSighting = () => throwApiError(500, 'internal_error');
  const app = await renderSighting(sighting, { api: { getSighting } });
  await app.advanceTime(5000);
  app.api.handlers.getSighting = () => sighting;

  await pressButton('Try again');

  expect(await screen.findByText('NS eastbound')).toBeOnTheScreen();
});

test.each([
  ['deleted', MISSING_TITLE],
  ['hidden', HIDDEN_TITLE],
])(
  'shows the unavailable state when the open sighting is %s',
  async (status, title) => {
    const app = await renderSighting(sighting);
    await screen.findByText('NS eastbound');
    app.api.handlers.getSighting = () => throwApiError(404, 'sighting_hidden');

    await app.emit('sighting:update', { id: sighting.id, status });

    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
);

test('shows a skeleton until the server returns why the open sighting is hidden', async () => {
  const app = await renderSighting(sighting);
  await screen.findByText('NS eastbound');
  app.api.handlers.getSighting = neverRespond;

  await app.emit('sighting:update', { id: sighting.id, status: 'hidden' });

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('refetches a sighting that was hidden while its screen was closed', async () => {
  const app = await renderSighting(sighting);
  await pressButton('Show on the map');
  app.api.handlers.getSighting = () => throwApiError(404, 'sighting_hidden');
  await app.emit('sighting:update', { id: sighting.id, status: 'hidden' });

  await act(() => router.push(`/sighting/${sighting.id}`));

  expect(await screen.findByText(HIDDEN_TITLE)).toBeOnTheScreen();
});

test('a slow response does not restore a hidden sighting', async () => {
  const staleResponse = Promise.withResolvers();
  const app = await renderSighting(sighting, {
    api: { getSighting: () => staleResponse.promise },
  });
  await app.advanceTime(100);
  app.api.handlers.getSighting = () => throwApiError(404, 'sighting_hidden');

  await app.emit('sighting:update', { id: sighting.id, status: 'hidden' });
  staleResponse.resolve(sighting);

  expect(await screen.findByText(HIDDEN_TITLE)).toBeOnTheScreen();
});

test('opens from a cached list while offline', async () => {
  const app = await renderSighting(sighting, {
    url: '/',
    routes: { index: () => <SightingListScreen query={{}} /> },
    api: {
      listSightings: () => createPage([sighting]),
      getSighting: neverRespond,
    },
  });
  await screen.findByText('Fostoria, OH');
  await app.setOnline(false);

  await pressButton(/Fostoria, OH/);

  expect(await screen.findByText('NS eastbound')).toBeOnTheScreen();
});

test('announces that a sighting is unavailable', async () => {
  const getSighting = () => throwApiError(404, 'not_found');

  await renderSighting(sighting, { api: { getSighting } });

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      MISSING_TITLE
    )
  );
});
