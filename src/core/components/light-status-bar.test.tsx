import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { renderScreen } from '@/test/render-screen';

import { LightStatusBar } from './light-status-bar';
import { useStatusBarStyle } from './status-bar-style';

function StyleProbe() {
  return <Text>{useStatusBarStyle()}</Text>;
}

test('makes the status bar light while its screen is focused', async () => {
  await renderScreen(LightStatusBar, { Background: StyleProbe });

  expect(await screen.findByText('light')).toBeOnTheScreen();
});

test("restores the theme's status bar when its screen loses focus", async () => {
  await renderScreen(LightStatusBar, { Background: StyleProbe });
  await screen.findByText('light');

  await act(() => router.push('/alerts'));

  expect(screen.getByText('dark')).toBeOnTheScreen();
});
