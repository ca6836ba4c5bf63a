import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/core/theme/theme';
import { RADII, SIZES } from '@/core/theme/tokens';
import { LocomotiveIllustration } from '@/features/railroads/presentation/components/locomotive-illustration';

interface SightingThumbnailProps {
  readonly railroadId: number;
  readonly model: string | null | undefined;
}

/** `children` is the photo. The drawing below it shows until it has loaded. */
export function SightingThumbnail({
  railroadId,
  model,
  children,
}: PropsWithChildren<SightingThumbnailProps>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: SIZES.thumbnail,
        height: SIZES.thumbnail,
        borderRadius: RADII.field,
        overflow: 'hidden',
        backgroundColor: colors.field,
      }}
    >
      <LocomotiveIllustration
        railroadId={railroadId}
        model={model}
        crop="front"
      />
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </View>
  );
}
