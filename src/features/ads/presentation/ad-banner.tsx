import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { IconCircle } from '@/core/components/icon';
import { Column, Divider, Row } from '@/core/components/layout';
import { useBottomBarLayout } from '@/core/components/overlays/snackbar-layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { joinDetails } from '@/core/format/text';
import { useTheme } from '@/core/theme/theme';
import {
  MAX_CHROME_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
} from '@/core/theme/tokens';

import { strings } from '../strings';

const SINGLE_LINE = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE,
};

interface AdBannerProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly subtitle: string;
  readonly onPress: () => void;
}

/** Spans the screen directly above the tab bar, clear of its Log button. */
export function AdBanner({
  icon,
  title,
  subtitle,
  onPress,
}: AdBannerProps): ReactNode {
  const { colors } = useTheme();
  const handleLayout = useBottomBarLayout();
  return (
    <Column
      onLayout={handleLayout}
      style={{
        paddingBottom: SIZES.tabButtonOverhang,
        backgroundColor: colors.surface,
      }}
    >
      <Divider />
      <Touchable
        role="link"
        aria-label={joinDetails([strings.label, title, subtitle])}
        onPress={onPress}
      >
        <Row
          gap="md"
          paddingX="lg"
          style={{ paddingTop: SPACING.md, paddingBottom: SPACING.xs }}
        >
          <IconCircle icon={icon} size="md" />
          <Column isFlexible>
            <Text variant="calloutStrong" {...SINGLE_LINE}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" {...SINGLE_LINE}>
              {subtitle}
            </Text>
          </Column>
          <Column
            paddingX="sm"
            paddingY="xxs"
            style={{
              borderWidth: 1,
              borderColor: colors.border,
              borderRadius: RADII.chip,
            }}
          >
            <Text variant="caption" color="textSecondary" {...SINGLE_LINE}>
              {strings.label}
            </Text>
          </Column>
        </Row>
      </Touchable>
    </Column>
  );
}
