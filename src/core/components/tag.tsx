import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { type Tone, TONES } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { RADII } from '../theme/tokens';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface TagProps {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: LucideIcon;
  readonly isIconFilled?: boolean;
  readonly numberOfLines?: number;
}

export function Tag({
  label,
  tone = 'neutral',
  icon,
  isIconFilled,
  numberOfLines,
}: TagProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row
      gap="xs"
      paddingX="sm"
      paddingY="xxs"
      style={{
        flexShrink: 1,
        borderRadius: RADII.chip,
        backgroundColor: colors[background],
      }}
    >
      {icon && (
        <Icon
          icon={icon}
          size="xs"
          color={foreground}
          isFilled={isIconFilled}
        />
      )}
      <Text
        variant="captionStrong"
        color={foreground}
        numberOfLines={numberOfLines}
      >
        {label}
      </Text>
    </Row>
  );
}
