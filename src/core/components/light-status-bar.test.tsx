import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderScreen } from '@/test/render-screen';

import { LightStatusBar } from './light-status-bar';

jest.mock('expo-status-bar', () => {
  const { View } = jest.requireActual('react-native');
  return { StatusBar: () => <View testID="status-bar" /> };
});

test('unmounts the status bar when its screen loses focus', async () => {
  await renderScreen(LightStatusBar);
  const statusBar = await screen.findByTestId('status-bar');

  await act(() => router.push('/alerts'));

  expect(statusBar).not.toBeOnTheScreen();
});
