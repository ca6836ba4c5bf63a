import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/theme';
import { SPACING, type SpacingName } from '../theme/tokens';

export interface LayoutProps extends ViewProps {
  readonly gap?: SpacingName;
  readonly padding?: SpacingName;
  readonly paddingX?: SpacingName;
  readonly paddingY?: SpacingName;
  readonly align?: ViewStyle['alignItems'];
  readonly justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  readonly isFlexible?: boolean;
}

export function Column({
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: LayoutProps): ReactNode {
  return (
    <View
      // A phone flattens a layout-only view, and drops its label with it.
      collapsable={!props['aria-label']}
      {...props}
      style={[
        {
          gap: gap && SPACING[gap],
          paddingHorizontal: paddingX && SPACING[paddingX],
          paddingVertical: paddingY && SPACING[paddingY],
          alignItems: align,
          justifyContent: justify,
        },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

interface RowProps extends LayoutProps {
  readonly isWrapping?: boolean;
}

export function Row({ isWrapping, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      align="center"
      {...props}
      style={[
        { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' },
        style,
      ]}
    />
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
