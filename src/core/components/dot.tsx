import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';

export function Dot({ color }: { readonly color: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: SPACING.sm,
        height: SPACING.sm,
        borderRadius: RADII.full,
        backgroundColor: colors[color],
      }}
    />
  );
}
