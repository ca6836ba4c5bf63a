import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '@/test/render-screen';

import { Field } from './field';

test('a screen reader speaks the error', async () => {
  await renderScreen(() => (
    <Field label="Handle" error="That handle is taken." />
  ));
  await screen.findByText('Handle');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'That handle is taken.'
  );
});
