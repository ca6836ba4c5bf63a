import { selectionAsync } from 'expo-haptics';
import ArrowBigDown from 'lucide-react-native/icons/arrow-big-down';
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up';
import type { ReactNode } from 'react';

import { Icon } from '@/core/components/icon';
import { Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useTheme } from '@/core/theme/theme';
import { RADII, SIZES, SPACING } from '@/core/theme/tokens';

import {
  formatScore,
  type Proposal,
  type VoteValue,
} from '../../../domain/proposal';
import { strings } from '../../../strings';

const DIRECTIONS = {
  up: {
    value: 1,
    icon: ArrowBigUp,
    color: 'primary',
    label: strings.edits.voteUp,
  },
  down: {
    value: -1,
    icon: ArrowBigDown,
    color: 'error',
    label: strings.edits.voteDown,
  },
} as const;

interface VoteControlProps {
  readonly proposal: Proposal;
  readonly isDisabled: boolean;
  readonly onVote: (value: VoteValue) => void;
}

/** Pressing the selected arrow again withdraws the vote. */
function VoteButton({
  direction,
  proposal,
  isDisabled,
  onVote,
}: VoteControlProps & {
  readonly direction: keyof typeof DIRECTIONS;
}): ReactNode {
  const { value, icon, color, label } = DIRECTIONS[direction];
  const isSelected = proposal.viewerVote === value;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      requiresNetwork
      onPress={() => {
        void selectionAsync();
        onVote(isSelected ? 0 : value);
      }}
      style={{
        width: SIZES.touchTarget,
        height: SIZES.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon
        icon={icon}
        size="lg"
        color={isSelected ? color : 'textSecondary'}
        isFilled={isSelected}
      />
    </Touchable>
  );
}

export function VoteControl(props: VoteControlProps): ReactNode {
  const { colors } = useTheme();
  const score = formatScore(props.proposal.score);
  return (
    <Row style={{ borderRadius: RADII.full, backgroundColor: colors.field }}>
      <VoteButton {...props} direction="up" />
      <Text
        aria-label={strings.edits.score(score)}
        variant="number"
        isCentered
        style={{ minWidth: SPACING.xl }}
      >
        {score}
      </Text>
      <VoteButton {...props} direction="down" />
    </Row>
  );
}
