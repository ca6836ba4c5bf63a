import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import type { AgeBand } from '../../domain/age';
import { AGE_COLORS } from '../age-colors';

export function AgeDot({ ageBand }: { readonly ageBand: AgeBand }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: SPACING.sm,
        height: SPACING.sm,
        borderRadius: RADII.full,
        backgroundColor: colors[AGE_COLORS[ageBand]],
      }}
    />
  );
}
