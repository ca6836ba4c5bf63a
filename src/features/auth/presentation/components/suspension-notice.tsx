import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';

import { strings } from '../../strings';

export function SuspensionNotice(): ReactNode {
  const { title, message, appeal } = strings.suspended;
  return (
    <EmptyState
      isAnnounced
      icon={ShieldAlert}
      title={title}
      message={message}
      action={{ label: appeal, onPress: () => router.navigate('/messages') }}
    />
  );
}
