import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/layout';
import { LightStatusBar } from '@/core/components/light-status-bar';
import { Text } from '@/core/components/text';
import { strings } from '@/core/i18n/strings';
import { goBack } from '@/core/navigation/go-back';
import { useBarFontScaleLimit } from '@/core/theme/font-scale-limit';
import { useTheme } from '@/core/theme/theme';
import { DURATIONS_MS, SIZES, SPACING } from '@/core/theme/tokens';

export const TOP_BAR_HEIGHT = SIZES.touchTarget + 2 * SPACING.sm;

interface TopBarProps {
  readonly title: string;
  /** Shows the title on the screen's background, instead of the hero. */
  readonly isOpaque: boolean;
  readonly isOverPhoto: boolean;
  readonly actions: ReactNode;
}

export function TopBar({
  title,
  isOpaque,
  isOverPhoto,
  actions,
}: TopBarProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const fontScaleLimit = useBarFontScaleLimit();
  const hasScrim = isOverPhoto && !isOpaque;
  return (
    <Row
      gap="md"
      justify="space-between"
      paddingX="lg"
      style={[
        styles.bar,
        { paddingTop: insets.top, height: insets.top + TOP_BAR_HEIGHT },
      ]}
    >
      {hasScrim && <LightStatusBar />}
      {hasScrim && (
        <LinearGradient
          colors={[colors.scrim, colors.transparent]}
          style={styles.backdrop}
        />
      )}
      {isOpaque && (
        <Animated.View
          entering={FadeIn.duration(DURATIONS_MS.short)}
          style={[styles.backdrop, { backgroundColor: colors.background }]}
        />
      )}
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={strings.back}
        onPress={goBack}
      />
      {isOpaque && (
        <Text
          variant="button"
          isFlexible
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimit}
        >
          {title}
        </Text>
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  backdrop: { position: 'absolute', inset: 0 },
});
