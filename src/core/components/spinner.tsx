import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { strings } from '../i18n/strings';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface SpinnerProps {
  readonly color?: ColorName;
}

export function Spinner({ color = 'textSecondary' }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessibilityLabel={strings.loading}
      color={colors[color]}
    />
  );
}
