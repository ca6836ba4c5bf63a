import { LinearGradient } from 'expo-linear-gradient';
import Award from 'lucide-react-native/icons/award';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import TrainTrack from 'lucide-react-native/icons/train-track';
import type { ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { Column } from '@/core/components/layout';
import { MEDAL_COLORS } from '@/core/theme/colors';
import { useTheme } from '@/core/theme/theme';
import { RADII } from '@/core/theme/tokens';

import type { Badge } from '../../data/use-badges';

export const MEDAL_DIAMETER = 58;
const RIM_WIDTH = 3;

const MEDALS = {
  first_sighting: { icon: Flag, gradient: MEDAL_COLORS.green },
  century: { icon: Award, gradient: MEDAL_COLORS.gold },
  ten_railroads: { icon: TrainTrack, gradient: MEDAL_COLORS.blue },
  editor: { icon: Pencil, gradient: MEDAL_COLORS.violet },
};

interface BadgeMedalProps {
  readonly badge: Pick<Badge, 'code' | 'earnedAt'>;
}

export function BadgeMedal({ badge }: BadgeMedalProps): ReactNode {
  const { colors } = useTheme();
  const { icon, gradient } = MEDALS[badge.code];
  const isEarned = badge.earnedAt !== null;
  return (
    <LinearGradient
      colors={isEarned ? gradient : [colors.field, colors.field]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{
        width: MEDAL_DIAMETER,
        height: MEDAL_DIAMETER,
        borderRadius: RADII.full,
      }}
    >
      <Column
        isFlexible
        align="center"
        justify="center"
        style={{
          borderRadius: RADII.full,
          borderWidth: RIM_WIDTH,
          borderColor: isEarned ? MEDAL_COLORS.rim : colors.transparent,
        }}
      >
        <Icon
          icon={icon}
          size="lg"
          color={isEarned ? 'white' : 'textSecondary'}
        />
      </Column>
    </LinearGradient>
  );
}
