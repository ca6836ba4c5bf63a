import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, Platform } from 'react-native';

import type { AppServices } from '@/core/services/app-services';

export function createColorSchemeSetter(): AppServices['setSystemColorScheme'] {
  // React Native styles Android's navigation bar only at launch.
  if (Platform.OS === 'android')
    Appearance.addChangeListener(() => NavigationBar.setStyle('auto'));

  return (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
}
