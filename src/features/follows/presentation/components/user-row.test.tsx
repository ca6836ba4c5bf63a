import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/render-screen';

import { UserRow } from './user-row';

const USER = { id: 'user-1', handle: 'iron_triangle', avatarUrl: null };

test('exposes the subtitle to a screen reader', async () => {
  await renderScreen(() => <UserRow user={USER} subtitle="12 sightings" />);

  expect(await screen.findByRole('link')).toHaveProp(
    'accessibilityHint',
    '12 sightings'
  );
});

test('the link is at least 44 pt high', async () => {
  await renderScreen(() => <UserRow user={USER} />);

  expect(await screen.findByRole('link')).toHaveStyle({ minHeight: 44 });
});
