import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Row } from '@/core/components/layout';
import { useBottomBarLayout } from '@/core/components/overlays/snackbar-layout';
import { useTheme } from '@/core/theme/theme';
import { SPACING } from '@/core/theme/tokens';
import { useOutboxItems } from '@/features/logging/data/use-outbox';

import { strings } from '../../strings';
import { TabItem, type TabItemProps } from './_tab-item';
import { TabLogButton } from './_tab-log-button';

/** The iOS home indicator has free space above it. Android's buttons do not. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : SPACING.sm;

export function TabBar({
  state,
  emitter,
  navigateToTab,
  insets,
}: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const handleLayout = useBottomBarLayout();
  const pendingCount = useOutboxItems().length;

  function getTabProps(
    routeName: string
  ): Pick<TabItemProps, 'isSelected' | 'onPress'> {
    const route = state.routes.find(({ name }) => name === routeName);
    const isSelected = route === state.routes[state.index];
    return {
      isSelected,
      onPress() {
        if (!route) return;
        emitter.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        if (!isSelected) navigateToTab(route.key);
      },
    };
  }

  return (
    <Row
      role="tablist"
      onLayout={handleLayout}
      align="flex-end"
      style={{
        paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, SPACING.xs),
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.surface,
      }}
    >
      <TabItem
        {...getTabProps('index')}
        icon={MapIcon}
        label={strings.tabs.map}
      />
      <TabItem
        {...getTabProps('gallery')}
        icon={Images}
        label={strings.tabs.gallery}
      />
      <TabLogButton />
      <TabItem
        {...getTabProps('roster')}
        icon={TrainFront}
        label={strings.tabs.roster}
      />
      <TabItem
        {...getTabProps('profile')}
        icon={CircleUserRound}
        label={strings.tabs.profile}
        badgeCount={pendingCount}
        accessibilityLabel={
          pendingCount > 0
            ? strings.profileWithPending(pendingCount)
            : undefined
        }
      />
    </Row>
  );
}
