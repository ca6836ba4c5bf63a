import { render, screen } from '@testing-library/react-native';

import { mockWindow } from '@/test/window';

import { Text } from './text';

test('limits the line height together with the font size', async () => {
  mockWindow({ fontScale: 2 });

  await render(<Text maxFontSizeMultiplier={1.5}>Eastbound</Text>);

  const text = screen.getByText('Eastbound');
  expect(text).toHaveProp('allowFontScaling', false);
  expect(text).toHaveStyle({ fontSize: 24, lineHeight: 33 });
});

test('leaves a font scale within the limit to the system', async () => {
  mockWindow({ fontScale: 2 });

  await render(<Text>Eastbound</Text>);

  const text = screen.getByText('Eastbound');
  expect(text).not.toHaveProp('allowFontScaling', false);
  expect(text).toHaveStyle({ fontSize: 16, lineHeight: 22 });
});

test('keeps the size of text that disallows font scaling', async () => {
  mockWindow({ fontScale: 2 });

  await render(
    <Text allowFontScaling={false} maxFontSizeMultiplier={1.5}>
      Eastbound
    </Text>
  );

  expect(screen.getByText('Eastbound')).toHaveStyle({ fontSize: 16 });
});
