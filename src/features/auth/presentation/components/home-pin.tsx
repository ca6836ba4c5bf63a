import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { Column } from '@/core/components/layout';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

export function HomePin(): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      padding="sm"
      style={{
        borderRadius: RADII.full,
        borderWidth: SPACING.xxs,
        borderColor: colors.white,
        backgroundColor: colors.primary,
      }}
    >
      <Icon icon={House} color="onPrimary" />
    </Column>
  );
}
