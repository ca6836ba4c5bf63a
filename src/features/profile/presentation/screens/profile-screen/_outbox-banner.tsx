import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { useOutboxItems } from '@/features/logging/data/use-outbox';

import { strings } from '../../../strings';

export function OutboxBanner(): ReactNode {
  const pendingCount = useOutboxItems().length;
  if (pendingCount === 0) return null;

  return (
    <Banner
      tone="warning"
      icon={CloudUpload}
      message={strings.outbox.pendingCount(pendingCount)}
      action={{
        label: strings.outbox.open,
        onPress: () => router.push('/outbox'),
      }}
    />
  );
}
