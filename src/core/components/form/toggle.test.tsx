import { render, screen } from '@testing-library/react-native';

import { Toggle } from './toggle';

// Testing Library also matches `aria-label`, which the native switch ignores.
test('the native switch receives its label', async () => {
  await render(
    <Toggle accessibilityLabel="Quiet hours" value onChange={jest.fn()} />
  );

  expect(screen.getByRole('switch')).toHaveProp(
    'accessibilityLabel',
    'Quiet hours'
  );
});
