import { screen } from '@testing-library/react-native';

import { renderMap } from '@/test/map';
import { pressButton } from '@/test/press';

test('the search panel hides the top controls', async () => {
  await renderMap([]);

  await pressButton('Town or locomotive');

  const searchRow = screen.getByLabelText('Alerts', {
    includeHiddenElements: true,
  }).parent;
  expect(searchRow.parent).toHaveStyle({ opacity: 0 });
});
