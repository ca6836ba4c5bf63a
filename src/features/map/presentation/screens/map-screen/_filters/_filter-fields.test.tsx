import { screen, within } from '@testing-library/react-native';

import { renderMap } from '@/test/map';
import { pressButton } from '@/test/press';

test.each([
  ['Seen in the last', ['1 h', '6 h', '24 h', '7 d']],
  ['Distance from home', ['10 mi', '25 mi', '50 mi', '100 mi', 'Any']],
])('"%s" offers %j', async (label, expectedOptions) => {
  await renderMap([]);

  await pressButton(/^Time filter/);

  const options = within(screen.getByLabelText(label)).getAllByText(/./);
  expect(options.map(({ props }) => props.children)).toEqual(expectedOptions);
});
