import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

test.each([
  ['/gallery', 1, 'Gallery'],
  ['/roster', 1, 'Roster'],
  ['/log', 0, 'Log a sighting'],
  ['/messages', 0, 'Messages'],
])('%s shows %i ads', async (url, expectedCount, title) => {
  await renderApp({ url, user: createCurrentUser() });

  await screen.findAllByRole('heading', { name: title });

  expect(screen.queryAllByTestId('ad-slot')).toHaveLength(expectedCount);
});
