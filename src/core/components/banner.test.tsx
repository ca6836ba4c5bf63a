import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '@/test/render-screen';

import { strings } from '../i18n/strings';
import { OfflineBanner } from './banner';

test('announces the loss of the connection', async () => {
  const app = await renderScreen(() => <OfflineBanner />);

  await app.setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    strings.offlineBanner
  );
});
