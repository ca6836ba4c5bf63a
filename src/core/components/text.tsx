import type { ReactNode } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';

import type { ColorName } from '../theme/colors';
import { useFontScaleLimit } from '../theme/font-scale-limit';
import { useTheme } from '../theme/theme';
import { TEXT_STYLES, type TextVariant } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly isCentered?: boolean;
  /** Takes the free width of a row, and wraps within it. */
  readonly isFlexible?: boolean;
}

function getScaledSize(variant: TextVariant, scale: number): TextStyle {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isFlexible,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const fontScaleLimit = useFontScaleLimit();
  const { fontScale } = useWindowDimensions();
  const maxScale = maxFontSizeMultiplier ?? fontScaleLimit;
  // Android applies `maxFontSizeMultiplier` to `fontSize` but not `lineHeight`.
  const hasFixedScale =
    Platform.OS === 'android' && allowFontScaling && fontScale > maxScale;
  return (
    <NativeText
      allowFontScaling={allowFontScaling && !hasFixedScale}
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[
        TEXT_STYLES[variant],
        hasFixedScale && getScaledSize(variant, maxScale),
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        isFlexible && { flex: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}
