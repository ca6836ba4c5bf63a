import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTheme } from '../theme/theme';
import {
  MAX_CHROME_FONT_SCALE,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from '../theme/tokens';
import { FloatingSurface } from './floating-surface';
import { Icon } from './icon';
import { Text } from './text';
import { type ControlProps, Touchable } from './touchable';

const PILL_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: SPACING.xs,
  minWidth: SIZES.touchTarget,
  paddingVertical: SPACING.sm,
  paddingHorizontal: SPACING.md,
  borderRadius: RADII.full,
} as const;

interface ChipProps extends ControlProps {
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly icon?: LucideIcon;
  /** Set it, to true or false, for a chip that is a choice. */
  readonly isSelected?: boolean;
  /** For a choice that deselects the others in its group. */
  readonly isExclusive?: boolean;
  /** For a chip above a map. */
  readonly isFloating?: boolean;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  isSelected,
  isExclusive,
  isFloating,
  ...props
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  const choiceRole = isExclusive ? 'radio' : 'checkbox';
  const content = (
    <>
      {icon && <Icon icon={icon} size="sm" color={color} />}
      <Text
        variant="calloutStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={isFloating ? MAX_CHROME_FONT_SCALE : undefined}
      >
        {label}
      </Text>
    </>
  );
  return (
    <Touchable
      {...props}
      role={isSelected === undefined ? 'button' : choiceRole}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      style={{
        minHeight: SIZES.touchTarget,
        // Separates wrapped rows when large text fills `minHeight`.
        paddingVertical: SPACING.xxs,
        justifyContent: 'center',
      }}
    >
      {isFloating && !isSelected ? (
        // A ChipRow would clip the larger default shadow.
        <FloatingSurface style={[PILL_STYLE, { boxShadow: SHADOWS.raised }]}>
          {content}
        </FloatingSurface>
      ) : (
        <View
          style={[
            PILL_STYLE,
            { backgroundColor: isSelected ? colors.primary : colors.field },
          ]}
        >
          {content}
        </View>
      )}
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges, past its margins. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -SPACING.lg }}
      contentContainerStyle={{ gap: SPACING.sm, paddingHorizontal: SPACING.lg }}
    >
      {children}
    </ScrollView>
  );
}
