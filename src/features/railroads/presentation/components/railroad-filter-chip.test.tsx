import { screen } from '@testing-library/react-native';

import { neverRespond } from '@/test/fake-api';
import { RAILROADS } from '@/test/railroads';
import { renderScreen } from '@/test/render-screen';

import { RailroadFilterChip } from './railroad-filter-chip';

test('counts a selected railroad whose reporting mark is not loaded', async () => {
  await renderScreen(
    () => (
      <RailroadFilterChip
        railroadIds={[RAILROADS.NS.id]}
        onChange={jest.fn()}
      />
    ),
    { api: { listRailroads: neverRespond } }
  );

  expect(await screen.findByText('1 railroad')).toBeOnTheScreen();
});
