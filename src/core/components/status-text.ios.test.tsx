import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '@/test/render-screen';

import { useIsOnline } from '../connectivity/connectivity-store';
import { StatusText } from './status-text';

function ConnectionStatus() {
  return <StatusText>{useIsOnline() ? 'Live' : 'Offline'}</StatusText>;
}

async function renderStatus() {
  const app = await renderScreen(ConnectionStatus);
  await screen.findByText('Live');
  return app;
}

test('does not announce the initial text', async () => {
  await renderStatus();

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('announces a change', async () => {
  const app = await renderStatus();

  await app.setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Offline'
  );
});

test('does not announce a change on an unfocused screen', async () => {
  const app = await renderStatus();
  await act(() => router.push('/alerts'));

  await app.setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
