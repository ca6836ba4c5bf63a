import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';

import { strings } from '../../strings';

export function NotFoundScreen(): ReactNode {
  const { title, message, action } = strings.notFound;
  return (
    <ScrollScreen>
      <EmptyState
        title={title}
        message={message}
        action={{ label: action, onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}
