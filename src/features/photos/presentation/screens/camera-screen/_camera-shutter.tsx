import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ControlProps, Touchable } from '@/core/components/touchable';
import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';

import { strings } from '../../../strings';

const SHUTTER_DIAMETER = 60;

export function CameraShutter(props: ControlProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={strings.camera.shutter}
      style={{
        alignSelf: 'center',
        padding: SPACING.xs,
        borderWidth: SPACING.xs,
        borderColor: colors.white,
        borderRadius: RADII.full,
      }}
    >
      <View
        style={{
          width: SHUTTER_DIAMETER,
          height: SHUTTER_DIAMETER,
          borderRadius: RADII.full,
          backgroundColor: colors.white,
        }}
      />
    </Touchable>
  );
}
