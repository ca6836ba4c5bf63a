import { differenceInHours } from 'date-fns';
import type { ReactNode } from 'react';

import { LIMITS } from '@/core/api/generated/limits';
import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/layout';
import { ProgressBar } from '@/core/components/progress-bar';
import { Tag } from '@/core/components/tag';
import { Text } from '@/core/components/text';
import { formatTimeAgo } from '@/core/format/time';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { useNow } from '@/core/hooks/use-now';
import { useSession } from '@/core/session/session-context';

import type { Proposal, VoteValue } from '../../../domain/proposal';
import { strings } from '../../../strings';
import { ProposalSummary } from '../../components/proposal-summary';
import { VoteControl } from './_vote-control';

const HOURS_PER_DAY = 24;
const { queueScore } = LIMITS.proposals;

const STATUS_TONES = {
  queued: 'blue',
  approved: 'primary',
  rejected: 'error',
  expired: 'neutral',
} as const;

function formatTimeLeft(expiresAt: string, now: Date): string {
  const hours = differenceInHours(expiresAt, now);
  return hours < HOURS_PER_DAY
    ? strings.edits.hoursLeft(Math.max(hours, 1))
    : strings.edits.daysLeft(Math.round(hours / HOURS_PER_DAY));
}

interface ProposalCardProps {
  readonly proposal: Proposal;
  readonly onVote: (value: VoteValue) => void;
}

export function ProposalCard({
  proposal,
  onVote,
}: ProposalCardProps): ReactNode {
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const { status, score } = proposal;
  const isOwn = useSession().session?.userId === proposal.proposer.id;
  const isOpen = status === 'open';
  return (
    <Card padding="lg" gap="md" testID="proposal">
      <ProposalSummary
        proposal={proposal}
        oldValues={proposal.previousValues}
        detail={
          isOpen
            ? formatTimeLeft(proposal.expiresAt, now)
            : formatTimeAgo(proposal.createdAt, now)
        }
      />
      <Row gap="md" justify="space-between" isWrapping>
        {isOpen ? (
          <Column
            gap="xs"
            style={hasLargeText ? { width: '100%' } : { flex: 1 }}
          >
            <Text variant="caption" color="textSecondary">
              {isOwn
                ? strings.edits.ownEdit
                : strings.edits.votesNeeded(queueScore - score)}
            </Text>
            <ProgressBar
              value={score}
              max={queueScore}
              accessibilityLabel={strings.edits.progress}
            />
          </Column>
        ) : (
          <Tag
            label={strings.edits.statuses[status]}
            tone={STATUS_TONES[status]}
          />
        )}
        <VoteControl
          proposal={proposal}
          isDisabled={isOwn || !isOpen}
          onVote={onVote}
        />
      </Row>
    </Card>
  );
}
