import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { Column } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { useTheme } from '@/core/theme/theme';
import { RADII, SIZES, SPACING } from '@/core/theme/tokens';

const REMOVE_BUTTON_STYLE = {
  position: 'absolute',
  top: 0,
  right: 0,
  width: SIZES.touchTarget,
  height: SIZES.touchTarget,
  padding: SPACING.xxs,
  alignItems: 'flex-end',
} as const;

interface RemovePhotoButtonProps {
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
}

/** Overlays the top right corner of its parent, a photo's thumbnail. */
export function RemovePhotoButton({
  accessibilityLabel,
  onPress,
}: RemovePhotoButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={REMOVE_BUTTON_STYLE}
    >
      <Column
        padding="xs"
        style={{ borderRadius: RADII.full, backgroundColor: colors.scrim }}
      >
        <Icon icon={X} size="xs" color="white" />
      </Column>
    </Touchable>
  );
}
