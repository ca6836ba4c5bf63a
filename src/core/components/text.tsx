import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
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

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isFlexible,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const fontScaleLimit = useFontScaleLimit();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? fontScaleLimit}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        isFlexible && { flex: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}
