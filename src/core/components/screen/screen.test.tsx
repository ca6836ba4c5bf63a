import { screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/render-screen';

import { Text } from '../text';
import { Screen } from './screen';

test.each([
  ['Action', 1.21875],
  ['Toolbar', 1.3],
  ['Content', 2],
  ['Footer', 1.3],
])('the %s text scales by at most %d', async (text, expectedLimit) => {
  await renderScreen(() => (
    <Screen
      actions={<Text>Action</Text>}
      toolbar={<Text>Toolbar</Text>}
      footer={<Text>Footer</Text>}
    >
      <Text>Content</Text>
    </Screen>
  ));

  expect(await screen.findByText(text)).toHaveProp(
    'maxFontSizeMultiplier',
    expectedLimit
  );
});
