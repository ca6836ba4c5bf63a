import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { useFormatHandle } from '@/core/hooks/use-format-handle';
import { SPACING } from '@/core/theme/tokens';
import { useRailroad } from '@/features/railroads/data/use-railroads';
import { formatLocomotive } from '@/features/railroads/domain/railroad';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';
import { getLocomotivePath } from '@/features/railroads/presentation/locomotive-path';

import type { EntryValues } from '../../domain/entry';
import { getChangedFields, type Proposal } from '../../domain/proposal';
import { strings } from '../../strings';
import { FieldChange } from './field-change';

function EntryLink({ proposal }: { readonly proposal: Proposal }): ReactNode {
  const { targetType, targetId, railroadId, entryKey } = proposal;
  const railroad = useRailroad(railroadId);
  const chip = <LocomotiveChip railroadId={railroadId} number={entryKey} />;
  const path =
    targetType === 'locomotive'
      ? railroad && getLocomotivePath(railroad, entryKey)
      : targetId && `/symbol/${targetId}`;
  if (!path) return chip;
  return (
    <Touchable
      role="link"
      aria-label={formatLocomotive(railroad, entryKey)}
      hitSlop={SPACING.md}
      onPress={() => router.push(path)}
    >
      {chip}
    </Touchable>
  );
}

interface ProposalSummaryProps {
  readonly proposal: Proposal;
  /** The values that the diff strikes out. */
  readonly oldValues: EntryValues;
  /** At the end of the header. */
  readonly detail: string;
}

/** A proposal's entry, diff, reason and proposer. */
export function ProposalSummary({
  proposal,
  oldValues,
  detail,
}: ProposalSummaryProps): ReactNode {
  const formatHandle = useFormatHandle();
  return (
    <Column gap="md">
      <Row gap="sm" isWrapping>
        <EntryLink proposal={proposal} />
        <Row
          justify="space-between"
          isWrapping
          style={{ flexGrow: 1, flexShrink: 1, columnGap: SPACING.sm }}
        >
          <Text variant="caption" color="textSecondary">
            {proposal.targetId
              ? strings.corrections[proposal.targetType]
              : strings.newEntries[proposal.targetType]}
          </Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </Row>
      </Row>
      <Column gap="sm">
        {getChangedFields(proposal).map((field) => (
          <FieldChange
            key={field}
            field={field}
            isCorrection={proposal.targetId !== null}
            oldValues={oldValues}
            newValues={proposal.changes}
          />
        ))}
      </Column>
      <Column gap="xxs" align="flex-start">
        <Text variant="callout">{proposal.reason}</Text>
        <Touchable
          role="link"
          hitSlop={SPACING.md}
          onPress={() => router.push(`/user/${proposal.proposer.id}`)}
        >
          <Text variant="callout" color="textSecondary">
            {formatHandle(proposal.proposer.handle)}
          </Text>
        </Touchable>
      </Column>
    </Column>
  );
}
