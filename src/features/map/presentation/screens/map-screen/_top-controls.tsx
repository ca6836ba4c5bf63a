import Info from 'lucide-react-native/icons/info';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIMITS } from '@/core/api/generated/limits';
import { Banner, OfflineBanner } from '@/core/components/banner';
import { FloatingSurface } from '@/core/components/floating-surface';
import { createHeightListener } from '@/core/components/height-listener';
import { Icon } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useIsOnline } from '@/core/connectivity/connectivity-store';
import { strings as coreStrings } from '@/core/i18n/strings';
import {
  ChromeFontScale,
  useBarFontScaleLimit,
} from '@/core/theme/font-scale-limit';
import { SIZES, SPACING } from '@/core/theme/tokens';
import { AlertBellButton } from '@/features/alerts/presentation/components/alert-bell-button';

import type { MapFilters } from '../../../domain/filters';
import { strings } from '../../../strings';
import type { MapPins } from '../../hooks/use-map-pins';
import { FilterChips } from './_filters/filter-chips';

interface TopControlsProps {
  /** Hides the controls, which the search panel would partly cover. */
  readonly isSearchOpen: boolean;
  readonly pinQuery: MapPins['query'];
  readonly onHeightChange: (height: number) => void;
  readonly onSearchPress: () => void;
  readonly onFiltersPress: () => void;
  readonly onFiltersChange: (changes: Partial<MapFilters>) => void;
}

/** Shows why the pins may be incomplete. */
function PinNotice({
  pinQuery,
}: Pick<TopControlsProps, 'pinQuery'>): ReactNode {
  if (!useIsOnline()) {
    const { offlineBanner, uncachedOfflineBanner } = coreStrings;
    return (
      <OfflineBanner
        message={pinQuery.data ? offlineBanner : uncachedOfflineBanner}
      />
    );
  }
  if (pinQuery.isRefetchError) {
    const action = {
      label: coreStrings.retry,
      onPress: () => void pinQuery.refetch(),
    };
    return <Banner message={strings.refreshFailed} action={action} />;
  }
  return (
    pinQuery.data?.isTruncated && (
      <Banner
        tone="warning"
        icon={Info}
        isAnnounced
        message={strings.truncated(LIMITS.map.maxPinCount)}
      />
    )
  );
}

export function TopControls({
  isSearchOpen,
  pinQuery,
  onHeightChange,
  onSearchPress,
  onFiltersPress,
  onFiltersChange,
}: TopControlsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const fontScaleLimit = useBarFontScaleLimit();
  return (
    <Column
      gap="xs"
      paddingX="lg"
      onLayout={createHeightListener(onHeightChange)}
      style={[
        styles.container,
        { marginTop: insets.top, opacity: isSearchOpen ? 0 : 1 },
      ]}
    >
      <Row gap="sm">
        <Touchable onPress={onSearchPress} style={{ flex: 1 }}>
          <FloatingSurface radius="card">
            <Row gap="md" paddingX="lg" style={{ minHeight: SIZES.control }}>
              <Icon icon={SearchIcon} color="textSecondary" />
              <Text
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={fontScaleLimit}
              >
                {strings.search.placeholder}
              </Text>
            </Row>
          </FloatingSurface>
        </Touchable>
        <AlertBellButton />
      </Row>
      <FilterChips onOpen={onFiltersPress} onChange={onFiltersChange} />
      <ChromeFontScale>
        <PinNotice pinQuery={pinQuery} />
      </ChromeFontScale>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
