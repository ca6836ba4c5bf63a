import { screen, userEvent } from '@testing-library/react-native';

import { createBadge } from '@/test/badges';
import { createPage, throwApiError } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { BadgesScreen } from '.';

function renderBadges(badge = createBadge()) {
  return renderScreen(BadgesScreen, {
    user: createCurrentUser(),
    api: { listBadges: () => createPage([badge]) },
  });
}

test('shows the criteria of a locked badge', async () => {
  await renderBadges();

  expect(await screen.findByText('Log 100 sightings.')).toBeOnTheScreen();
});

test('shows the progress of a locked badge', async () => {
  await renderBadges();

  expect(await screen.findByText('7 of 100')).toBeOnTheScreen();
});

test('shows the date of an earned badge', async () => {
  await renderBadges(createBadge({ earnedAt: '2027-01-05T12:00:00' }));

  expect(await screen.findByText('Earned Jan 5, 2027')).toBeOnTheScreen();
});

test('links to the giveaways', async () => {
  const app = await renderBadges();

  await userEvent.press(await screen.findByText('Giveaways'));

  expect(app.getPathname()).toBe('/giveaways');
});

test('offers a retry when the account does not load', async () => {
  const app = await renderScreen(BadgesScreen, {
    user: createCurrentUser(),
    api: { getCurrentUser: () => throwApiError(500, 'internal_error') },
  });

  await app.advanceTime(5000);

  expect(
    await screen.findByRole('button', { name: 'Try again' })
  ).toBeOnTheScreen();
});
