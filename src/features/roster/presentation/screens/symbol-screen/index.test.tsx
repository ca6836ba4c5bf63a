import { screen } from '@testing-library/react-native';

import { createPage } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createTrainSymbol } from '@/test/roster';
import { createSighting } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

import { SymbolScreen } from '.';

function renderSymbol() {
  return renderScreen(SymbolScreen, {
    route: 'symbol/[id]',
    url: '/symbol/7',
    user: createCurrentUser(),
    api: {
      getTrainSymbol: () => createTrainSymbol(),
      listSightings: () => createPage([createSighting()]),
    },
  });
}

test("shows the symbol's fields", async () => {
  await renderSymbol();

  for (const text of [
    'Southwest Chief · Amtrak',
    'Chicago, IL',
    'Los Angeles, CA',
    'Passenger',
    'Daily',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("names each sighting's leader", async () => {
  await renderSymbol();

  expect(
    await screen.findByText('NS 8099 leading · Eastbound')
  ).toBeOnTheScreen();
});

test('opens the correction form for the symbol', async () => {
  const app = await renderSymbol();

  await pressButton('Suggest correction');

  expect(app.getSearchParams()).toMatchObject({
    targetType: 'symbol',
    targetId: '7',
  });
});
