import { render, screen } from '@testing-library/react-native';

import { Column } from './layout';

test.each([
  ['aria-label', 'Followers only'],
  ['aria-live', 'polite'],
])('a column with %s keeps its native view', async (name, value) => {
  await render(<Column testID="column" {...{ [name]: value }} />);

  expect(screen.getByTestId('column')).toHaveProp('collapsable', false);
});
