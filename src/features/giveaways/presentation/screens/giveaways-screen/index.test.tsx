import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createPage, throwApiError } from '@/test/fake-api';
import { createGiveaway } from '@/test/giveaways';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { GiveawaysScreen } from '.';

const user = createCurrentUser();

function renderGiveaway(values, options = { user }) {
  return renderScreen(GiveawaysScreen, {
    ...options,
    api: { listGiveaways: () => createPage([createGiveaway(values)]) },
  });
}

function findEnterButton() {
  return screen.findByRole('button', { name: 'Enter' });
}

test.each([
  ['prize', 'Twelve months of steam.'],
  ['eligibility', 'Needs 3 sightings'],
  ['end time', 'Ends Jun 15, 8:00 AM'],
])('shows the %s of an open giveaway', async (_description, expected) => {
  await renderGiveaway();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('disables Enter when the user has too few sightings', async () => {
  await renderGiveaway({ minSightings: 3, viewerSightingCount: 2 });

  expect(await findEnterButton()).toBeDisabled();
});

test('shows how many more sightings an entry needs', async () => {
  await renderGiveaway({ minSightings: 3, viewerSightingCount: 2 });

  expect(
    await screen.findByText('Log 1 more sighting to enter.')
  ).toBeOnTheScreen();
});

test('disables Enter before the start', async () => {
  await renderGiveaway({
    phase: 'upcoming',
    startsAt: '2099-06-01T12:00:00.000Z',
  });

  expect(await findEnterButton()).toBeDisabled();
});

test('hides Enter after the end time of a cached giveaway', async () => {
  await renderGiveaway({ endsAt: '2020-02-01T12:00:00.000Z' });
  await screen.findByText('Awaiting draw');

  expect(screen.queryByRole('button', { name: 'Enter' })).toBeNull();
});

test('disables Enter while offline', async () => {
  const app = await renderGiveaway();
  await findEnterButton();

  await app.setOnline(false);

  expect(await findEnterButton()).toBeDisabled();
});

test('confirms an entry', async () => {
  const { api } = await renderGiveaway();
  const button = await findEnterButton();
  api.handlers.listGiveaways = undefined;
  api.handlers.enterGiveaway = () => createGiveaway({ hasEntered: true });

  await userEvent.press(button);

  expect(
    await screen.findByText('You’re entered. Good luck!')
  ).toBeOnTheScreen();
});

test('announces an entry to a screen reader', async () => {
  const { api } = await renderGiveaway();
  api.handlers.enterGiveaway = () => createGiveaway({ hasEntered: true });

  await pressButton('Enter');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'You’re entered. Good luck!'
  );
});

test('shows why an entry was refused', async () => {
  const { api } = await renderGiveaway();
  api.handlers.enterGiveaway = () => throwApiError(409, 'giveaway_not_open');

  await pressButton('Enter');

  expect(
    await screen.findByText('This giveaway isn’t taking entries.')
  ).toBeOnTheScreen();
});

test('sends a guest to sign in', async () => {
  const app = await renderGiveaway({}, {});

  await pressButton('Sign in to enter');

  expect(app.getPathname()).toBe('/sign-in');
});

test('shows the official rules on request', async () => {
  await renderGiveaway();

  await pressButton('Official rules');

  expect(screen.getByText(/No purchase is necessary/)).toBeOnTheScreen();
});

test.each([
  [
    '@berea_ben',
    {
      hasWinner: true,
      winner: { id: 'ben', handle: 'berea_ben', avatarUrl: null },
    },
  ],
  ['You won!', { hasWinner: true, winner: user }],
  ['The winner’s profile isn’t available.', { hasWinner: true }],
  ['No winner: there were no eligible entries.', { hasWinner: false }],
])('shows the result "%s"', async (expected, values) => {
  await renderGiveaway({ phase: 'closed', ...values });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
