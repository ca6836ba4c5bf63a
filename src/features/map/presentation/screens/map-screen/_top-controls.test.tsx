import { screen } from '@testing-library/react-native';

import { renderMap } from '@/test/map';
import { pressButton } from '@/test/press';

test('the search panel hides the alert bell', async () => {
  await renderMap([]);

  await pressButton('Town or locomotive');

  expect(
    screen.getByLabelText('Alerts', { includeHiddenElements: true }).parent
  ).toHaveStyle({ opacity: 0 });
});
