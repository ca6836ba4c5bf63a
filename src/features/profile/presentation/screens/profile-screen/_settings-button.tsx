import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { IconButton } from '@/core/components/icon-button';

import { strings } from '../../../strings';

export function SettingsButton(): ReactNode {
  return (
    <IconButton
      icon={Settings}
      accessibilityLabel={strings.settings}
      onPress={() => router.push('/settings')}
    />
  );
}
