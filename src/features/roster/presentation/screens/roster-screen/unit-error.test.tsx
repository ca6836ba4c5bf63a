import { screen, userEvent } from '@testing-library/react-native';

import { createPage } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';
import { createLocomotive } from '@/test/roster';

import { RosterScreen } from '.';

async function searchRoster(text, results) {
  await renderScreen(RosterScreen, {
    api: { searchLocomotives: () => createPage(results) },
  });
  await userEvent.paste(await screen.findByRole('searchbox'), text);
}

test.each([
  ['93??', '“93??” isn’t a road number.'],
  ['1234567', '“1234567” isn’t a road number.'],
  ['ZZZZ 12', 'We don’t know the railroad in “ZZZZ 12”.'],
  ['SD70ACe', 'Add the unit and others will confirm it.'],
  ['big boy', 'Add the unit and others will confirm it.'],
])('a search for %j without results shows %j', async (text, expected) => {
  await searchRoster(text, []);

  expect(await screen.findByText(expected, { exact: false })).toBeOnTheScreen();
});

async function searchWithResult(text) {
  await searchRoster(text, [createLocomotive()]);
  await screen.findByText('Virginian');
}

test.each([
  ['10??', '“10??” isn’t a road number.'],
  ['ns 10??', '“NS 10??” isn’t a road number.'],
])('a search for %j with results shows %j', async (text, expected) => {
  await searchWithResult(text);

  expect(screen.getByText(expected, { exact: false })).toBeOnTheScreen();
});

test.each(['virginian 1069', '3GS21BDE'])(
  'a search for the paint or model %j with results shows no error',
  async (text) => {
    await searchWithResult(text);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  }
);
