import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { LIMITS } from '@/core/api/generated/limits';
import { Toggle } from '@/core/components/form/toggle';
import { ListRow } from '@/core/components/list-row';
import { useIsOnline } from '@/core/connectivity/connectivity-store';
import type { CurrentUser } from '@/features/auth/data/use-current-user';

import { usePushPermission } from '../../../data/use-push-permission';
import { hasNearbyAlerts } from '../../../domain/nearby-alerts';
import { strings } from '../../../strings';
import { useAlertSettings } from '../../hooks/use-alert-settings';

interface AlertToggleProps {
  readonly user: CurrentUser;
  readonly hasHome: boolean;
}

export function AlertToggle({ user, hasHome }: AlertToggleProps): ReactNode {
  const { nearbyAlerts, nearbyDetail, blocked } = strings.settings;
  const { settings, saveSettings } = useAlertSettings(user);
  const { status, requestPermission } = usePushPermission();
  const isOnline = useIsOnline();
  const isBlocked = status === 'denied';
  const isOn = hasNearbyAlerts(settings);
  const canChange = isOn || (hasHome && !isBlocked);

  async function setAlertsOn(alertsOn: boolean): Promise<void> {
    if (!alertsOn) return saveSettings({ alertsOn });
    const nextStatus = await requestPermission();
    if (nextStatus === 'granted') saveSettings({ alertsOn });
    else
      AccessibilityInfo.announceForAccessibility(
        strings.permission[nextStatus]
      );
  }

  return (
    <ListRow
      icon={isBlocked ? BellOff : Bell}
      tone={isBlocked ? 'neutral' : 'primary'}
      title={nearbyAlerts}
      subtitle={
        isBlocked ? blocked : nearbyDetail(LIMITS.alerts.maxNearbyAlertsPerHour)
      }
      trailing={
        <Toggle
          accessibilityLabel={nearbyAlerts}
          value={isOn}
          isDisabled={!isOnline || !canChange}
          onChange={(alertsOn) => void setAlertsOn(alertsOn)}
        />
      }
    />
  );
}
