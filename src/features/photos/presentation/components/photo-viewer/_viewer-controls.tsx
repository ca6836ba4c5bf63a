import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/core/components/banner';
import { FloatingSurface } from '@/core/components/floating-surface';
import { IconButton } from '@/core/components/icon-button';
import { Column } from '@/core/components/layout';
import { StatusText } from '@/core/components/status-text';
import { strings as coreStrings } from '@/core/i18n/strings';
import { goBack } from '@/core/navigation/go-back';
import { ChromeFontScale } from '@/core/theme/font-scale-limit';
import { SIZES, SPACING } from '@/core/theme/tokens';

import { strings } from '../../../strings';

interface ViewerControlsProps {
  readonly index: number;
  readonly photoCount: number;
  readonly hasLoadFailed: boolean;
  readonly onRetry: () => void;
  readonly onIndexChange: (index: number) => void;
}

/** The arrows serve users who cannot swipe, such as those of a screen reader. */
export function ViewerControls({
  index,
  photoCount,
  hasLoadFailed,
  onRetry,
  onIndexChange,
}: ViewerControlsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const top = insets.top + SPACING.sm;
  return (
    <>
      {hasLoadFailed && (
        <Column style={[styles.banner, { top }]}>
          <ChromeFontScale>
            <Banner
              message={strings.viewer.loadFailed}
              action={{ label: coreStrings.retry, onPress: onRetry }}
            />
          </ChromeFontScale>
        </Column>
      )}
      <Column style={[styles.close, { top }]}>
        <IconButton
          icon={X}
          accessibilityLabel={coreStrings.close}
          onPress={goBack}
        />
      </Column>
      {photoCount > 1 && (
        <FloatingSurface
          style={[styles.pager, { bottom: insets.bottom + SPACING.lg }]}
        >
          <IconButton
            icon={ChevronLeft}
            background="transparent"
            accessibilityLabel={strings.viewer.previous}
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <StatusText variant="number">
            {strings.viewer.position(index + 1, photoCount)}
          </StatusText>
          <IconButton
            icon={ChevronRight}
            background="transparent"
            accessibilityLabel={strings.viewer.next}
            isDisabled={index === photoCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </FloatingSurface>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    // Centres the banner on the close button, which lacks its padding.
    marginTop: -SPACING.xs,
    left: SPACING.lg,
    right: SPACING.lg + SIZES.touchTarget + SPACING.sm,
  },
  close: { position: 'absolute', right: SPACING.lg },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
