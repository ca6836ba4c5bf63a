import type { FlashListRef } from '@shopify/flash-list';
import { screen, userEvent } from '@testing-library/react-native';
import { Tabs } from 'expo-router/js-tabs';
import { createRef } from 'react';
import { StyleSheet } from 'react-native';

import { getElementWithProp } from '@/test/elements';
import { mockOpenKeyboard } from '@/test/keyboard';
import { pullToRefresh } from '@/test/list-gestures';
import { renderScreen } from '@/test/render-screen';

import { useApiList } from '../../api/use-api-list';
import { Text } from '../text';
import { QueryList } from './query-list';

const listRef = createRef<FlashListRef<unknown>>();

function RailroadList({ isEnabled = true }) {
  const railroads = useApiList('listRailroads', {}, { enabled: isEnabled });
  return (
    <QueryList
      query={railroads}
      items={railroads.data}
      getKey={({ name }) => name}
      renderItem={({ name }) => <Text>{name}</Text>}
      empty={<Text>No railroads</Text>}
      listProps={{ ref: listRef }}
    />
  );
}

test('a press on the selected tab scrolls its list to the top', async () => {
  const app = await renderScreen(RailroadList, {
    route: '(tabs)/list',
    url: '/list',
    routes: {
      '(tabs)/_layout': () => (
        <Tabs screenOptions={{ headerShown: false }}>
          <Tabs.Screen name="list" options={{ title: 'Railroads' }} />
        </Tabs>
      ),
    },
  });
  await screen.findByText('BNSF Railway');
  const scrollToTop = jest.spyOn(listRef.current, 'scrollToTop');

  await userEvent.press(screen.getByText('Railroads'));
  await app.advanceTime(100);

  expect(scrollToTop).toHaveBeenCalledTimes(1);
});

test('the content ends above the open keyboard', async () => {
  mockOpenKeyboard(300);

  await renderScreen(RailroadList);
  await screen.findByText('BNSF Railway');

  const scrollView = getElementWithProp('contentContainerStyle');
  expect(
    StyleSheet.flatten(scrollView.props.contentContainerStyle).paddingBottom
  ).toBe(324);
});

test('a pull does not fetch a disabled query', async () => {
  const listRailroads = jest.fn();
  const app = await renderScreen(() => <RailroadList isEnabled={false} />, {
    api: { listRailroads },
  });

  await pullToRefresh();
  await app.advanceTime(100);

  expect(listRailroads).not.toHaveBeenCalled();
});
