import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADII, SHADOWS } from '../theme/tokens';

interface FloatingSurfaceProps extends ViewProps {
  readonly radius?: keyof typeof RADII;
}

/** The background of a control above a map or photo. Only iOS can blur a map. */
export function FloatingSurface({
  radius = 'full',
  style,
  children,
  ...props
}: FloatingSurfaceProps): ReactNode {
  const { colors, scheme } = useTheme();
  const canBlur = Platform.OS === 'ios';
  const borderRadius = RADII[radius];
  return (
    <View
      {...props}
      style={[
        { borderRadius, boxShadow: SHADOWS.floating },
        !canBlur && { backgroundColor: colors.surfaceFloating },
        style,
      ]}
    >
      {canBlur && (
        <BlurView
          tint={scheme}
          style={[
            StyleSheet.absoluteFill,
            { borderRadius, overflow: 'hidden' },
          ]}
        >
          <View
            style={{ flex: 1, backgroundColor: colors.surfaceTranslucent }}
          />
        </BlurView>
      )}
      {children}
    </View>
  );
}
