import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './virtual-list';

function createList(data) {
  return (
    <VirtualList<string>
      data={data}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

test('a layout event for a removed item does not throw', async () => {
  await render(createList(['first', 'second']));
  const { onLayout } = screen.getByText('second').parent.props;

  await screen.rerender(createList(['first']));

  const layout = { x: 0, y: 0, width: 390, height: 60 };
  expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
});
