import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Field } from './field';

test('a screen reader speaks the error', async () => {
  await render(<Field label="Handle" error="That handle is taken." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'That handle is taken.'
  );
});
