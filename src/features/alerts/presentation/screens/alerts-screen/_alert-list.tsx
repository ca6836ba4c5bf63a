import { router } from 'expo-router';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { ListScreen } from '@/core/components/screen/list-screen';
import { Text } from '@/core/components/text';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';
import { SPACING } from '@/core/theme/tokens';
import { useCurrentUser } from '@/features/auth/data/use-current-user';

import { type Alert, useAlerts } from '../../../data/use-alerts';
import { hasNearbyAlerts } from '../../../domain/nearby-alerts';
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

/** The heading of the unread alerts, and of the read ones after them. */
function AlertGroupHeading({
  alert,
  previousAlert,
}: {
  readonly alert: Alert;
  readonly previousAlert: Alert | undefined;
}): ReactNode {
  if (alert.isRead === (previousAlert?.isRead ?? true)) return null;
  return (
    <Text
      role="heading"
      variant="calloutStrong"
      color={alert.isRead ? 'textSecondary' : 'primary'}
      style={{ paddingTop: previousAlert ? SPACING.lg : SPACING.sm }}
    >
      {alert.isRead ? strings.read : strings.unread}
    </Text>
  );
}

/** Omits its label where the top bar would have no room for the title. */
function WatchlistLink(): ReactNode {
  const props = {
    icon: Binoculars,
    onPress: () => router.navigate('/watchlist'),
  };
  return useIsNarrowLayout() ? (
    <IconButton {...props} accessibilityLabel={strings.watchlist} />
  ) : (
    <Button {...props} label={strings.watchlist} variant="tinted" isCompact />
  );
}

export function AlertList(): ReactNode {
  const { list, alerts } = useAlerts();
  const { data: user } = useCurrentUser();
  const alertsOn = user !== undefined && hasNearbyAlerts(user);
  return (
    <ListScreen
      title={strings.title}
      actions={
        <>
          <WatchlistLink />
          <IconButton
            icon={Settings}
            accessibilityLabel={strings.alertSettings}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
      header={alertsOn && <PushPermissionBanner />}
      query={list}
      items={alerts}
      getKey={(alert) => alert.id}
      renderItem={(alert, index) => (
        <Column>
          <AlertGroupHeading
            alert={alert}
            previousAlert={alerts?.[index - 1]}
          />
          <AlertRow alert={alert} />
        </Column>
      )}
      skeletonLeading="thumbnail"
      empty={<AlertEmptyState alertsOn={alertsOn} />}
    />
  );
}
