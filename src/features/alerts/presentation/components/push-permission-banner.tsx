import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { strings as coreStrings } from '@/core/i18n/strings';
import { useServices } from '@/core/services/services-context';

import { usePushPermission } from '../../data/use-push-permission';
import { strings } from '../../strings';

/** Renders nothing once notifications are allowed. */
export function PushPermissionBanner(): ReactNode {
  const { openSystemSettings } = useServices();
  const { status, requestPermission } = usePushPermission();
  if (status === undefined || status === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={strings.permission[status]}
      action={
        status === 'denied'
          ? { label: coreStrings.openSettings, onPress: openSystemSettings }
          : {
              label: strings.permission.allow,
              onPress: () => void requestPermission(),
            }
      }
    />
  );
}
