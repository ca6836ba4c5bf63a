import { screen, userEvent } from '@testing-library/react-native';

import { createPage } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';

import { RosterScreen } from '.';

test.each([
  ['93??', '“93??” isn’t a road number.'],
  ['1234567', '“1234567” isn’t a road number.'],
  ['ZZZZ 12', 'We don’t know the railroad in “ZZZZ 12”.'],
  ['SD70ACe', 'Add the unit and others will confirm it.'],
  ['big boy', 'Add the unit and others will confirm it.'],
])('a search for %j without results says %j', async (text, expected) => {
  await renderScreen(RosterScreen, {
    api: { searchLocomotives: () => createPage([]) },
  });

  await userEvent.paste(await screen.findByRole('searchbox'), text);

  expect(await screen.findByText(expected, { exact: false })).toBeOnTheScreen();
});
