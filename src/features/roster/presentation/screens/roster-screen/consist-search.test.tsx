import { screen, userEvent } from '@testing-library/react-native';

import { createPage } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';
import { createLocomotive } from '@/test/roster';

import { RosterScreen } from '.';

test('a pasted consist finds its leader', async () => {
  await renderScreen(RosterScreen, {
    api: {
      searchLocomotives: ({ query }) =>
        createPage(query?.q === 'NS 1069' ? [createLocomotive()] : []),
    },
  });

  await userEvent.paste(
    await screen.findByRole('searchbox'),
    'NS 1069 (L), UP 5432 DPU'
  );

  expect(await screen.findByText('Virginian')).toBeOnTheScreen();
});
