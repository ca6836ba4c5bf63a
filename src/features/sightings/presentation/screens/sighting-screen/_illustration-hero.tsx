import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { useTheme } from '@/core/theme/theme';
import { RADII, SPACING } from '@/core/theme/tokens';
import { LocomotiveIllustration } from '@/features/railroads/presentation/components/locomotive-illustration';

import type { Sighting } from '../../../domain/sighting';

interface IllustrationHeroProps {
  readonly sighting: Sighting;
  readonly height: number;
}

/** The leader's drawing on a gradient, aligned with the content's top edge. */
export function IllustrationHero({
  sighting,
  height,
}: IllustrationHeroProps): ReactNode {
  const { colors } = useTheme();
  const [leader] = sighting.locomotives;
  return (
    <LinearGradient
      colors={[colors.skyTop, colors.skyBottom]}
      style={{
        height,
        justifyContent: 'flex-end',
        paddingHorizontal: SPACING.xl,
        paddingBottom: RADII.sheet - 1,
      }}
    >
      <LocomotiveIllustration
        railroadId={leader?.railroadId ?? sighting.railroadId}
        model={leader?.model}
        isOnLightBackground
      />
    </LinearGradient>
  );
}
