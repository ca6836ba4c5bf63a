import { render, screen } from '@testing-library/react-native';

import { UiKitProvider } from '../theme/ui-kit-provider';
import { ProgressBar } from './progress-bar';

test('reports its value on the scale of its maximum', async () => {
  await render(<ProgressBar value={2} max={5} accessibilityLabel="Edits" />, {
    wrapper: UiKitProvider,
  });

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: 2,
    max: 5,
  });
});
