import { router } from 'expo-router';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { IconButton } from '@/core/components/icon-button';
import { ListScreen } from '@/core/components/screen/list-screen';
import { useCurrentUser } from '@/features/auth/data/use-current-user';
import { SightingRowsSkeleton } from '@/features/sightings/presentation/components/sighting-row';

import { useAlerts } from '../../../data/use-alerts';
import { strings } from '../../../strings';
import { PushPermissionBanner } from '../../components/push-permission-banner';
import { AlertRow } from './_alert-row';

function AlertEmptyState({
  alertsOn,
}: {
  readonly alertsOn: boolean;
}): ReactNode {
  const { title, message, action } = strings.empty[alertsOn ? 'on' : 'off'];
  const onPress = (): void =>
    alertsOn ? router.dismissTo('/roster') : router.navigate('/settings');
  return (
    <EmptyState
      title={title}
      message={message}
      action={{ label: action, onPress }}
    />
  );
}

export function AlertList(): ReactNode {
  const list = useAlerts();
  const alertsOn = useCurrentUser().data?.alertsOn ?? false;
  return (
    <ListScreen
      title={strings.title}
      actions={
        <>
          <Button
            label={strings.watchlist}
            icon={Binoculars}
            variant="tinted"
            isCompact
            onPress={() => router.navigate('/watchlist')}
          />
          <IconButton
            icon={Settings}
            accessibilityLabel={strings.alertSettings}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
      header={alertsOn && <PushPermissionBanner />}
      query={list}
      items={list.data}
      getKey={(alert) => alert.id}
      renderItem={(alert) => <AlertRow alert={alert} />}
      skeleton={<SightingRowsSkeleton />}
      empty={<AlertEmptyState alertsOn={alertsOn} />}
    />
  );
}
