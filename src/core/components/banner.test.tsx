import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '@/test/render-screen';

import { strings } from '../i18n/strings';
import { OfflineBanner } from './banner';

test('announces the loss of the connection', async () => {
  const app = await renderScreen(() => <OfflineBanner />);

  await app.setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    strings.offlineTitle
  );
});

test('does not announce on a screen that opens offline', async () => {
  const app = await renderScreen(() => null, {
    routes: { alerts: () => <OfflineBanner /> },
  });
  await app.setOnline(false);

  await act(() => router.push('/alerts'));
  await screen.findByText(strings.offlineBanner);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
