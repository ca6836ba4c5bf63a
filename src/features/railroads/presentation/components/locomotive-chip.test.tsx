import { screen } from '@testing-library/react-native';

import { RAILROADS } from '@/test/railroads';
import { renderScreen } from '@/test/render-screen';

import { LocomotiveChip } from './locomotive-chip';

test('is labelled without taking the screen reader focus from its row', async () => {
  await renderScreen(() => (
    <LocomotiveChip railroadId={RAILROADS.NS.id} number="1069" />
  ));

  expect(await screen.findByLabelText('NS 1069')).not.toHaveProp(
    'accessible',
    true
  );
});
