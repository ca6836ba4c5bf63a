import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '@/test/render-screen';

import { useIsOnline } from '../connectivity/connectivity-store';
import { AlertText } from './alert-text';
import { Text } from './text';

function ConnectionAlert() {
  return useIsOnline() ? <Text>Live</Text> : <AlertText>Offline</AlertText>;
}

test('does not announce text that appears on an unfocused screen', async () => {
  const app = await renderScreen(ConnectionAlert);
  await screen.findByText('Live');
  await act(() => router.push('/alerts'));

  await app.setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
