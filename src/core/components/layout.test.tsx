import { render, screen } from '@testing-library/react-native';

import { Column } from './layout';

test('a column with a label keeps its native view', async () => {
  await render(<Column testID="column" aria-label="Followers only" />);

  expect(screen.getByTestId('column')).toHaveProp('collapsable', false);
});
