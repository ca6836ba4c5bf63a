import { router } from 'expo-router';
import Binoculars from 'lucide-react-native/icons/binoculars';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { RowGroup } from '@/core/components/card';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { SectionHeader } from '@/core/components/section-header';
import { Text } from '@/core/components/text';
import {
  useHomePosition,
  useMember,
} from '@/features/auth/data/use-current-user';

import { usePushPermission } from '../../../data/use-push-permission';
import { hasNearbyAlerts } from '../../../domain/nearby-alerts';
import { strings } from '../../../strings';
import { PushPermissionBanner } from '../push-permission-banner';
import { AlertQuietHours } from './_alert-quiet-hours';
import { AlertRadius } from './_alert-radius';
import { AlertToggle } from './_alert-toggle';

export function AlertSettings(): ReactNode {
  const user = useMember();
  const hasHome = useHomePosition() !== null;
  const isBlocked = usePushPermission().status === 'denied';
  if (!user) return null;

  const isOn = hasNearbyAlerts(user);
  return (
    <Column gap="sm">
      <SectionHeader title={strings.title} />
      {(isOn || isBlocked) && <PushPermissionBanner />}
      {!hasHome && (
        <Banner
          tone="primary"
          icon={House}
          message={strings.settings.noHome}
          action={{
            label: strings.settings.setHome,
            onPress: () => router.navigate('/settings/home'),
          }}
        />
      )}
      <RowGroup>
        <AlertToggle user={user} hasHome={hasHome} />
        {isOn && <AlertRadius user={user} />}
        <AlertQuietHours user={user} />
        <ListRow
          icon={Binoculars}
          tone="warning"
          title={strings.watchlist}
          onPress={() => router.navigate('/watchlist')}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {strings.settings.delivery}
      </Text>
    </Column>
  );
}
