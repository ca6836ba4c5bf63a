import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import type { OperationId, Schemas } from '@/core/api/types';
import { useApiCache } from '@/core/api/use-api-cache';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { joinDetails } from '@/core/format/text';
import { formatAge } from '@/core/format/time';
import { useNow } from '@/core/hooks/use-now';

import { formatScore, getChangedFields } from '../../../domain/proposal';
import { strings } from '../../../strings';
import { ProposalSummary } from '../../components/proposal-summary';
import { formatValue } from '../../format-value';

type QueuedProposal = Schemas['QueuedProposal'];

const AFFECTED_OPERATIONS: readonly OperationId[] = [
  'listQueuedProposals',
  'getModerationCounts',
  'getLocomotive',
  'getTrainSymbol',
  'searchLocomotives',
  'searchTrainSymbols',
  'listHeritageUnits',
];

function describeStaleValues(proposal: QueuedProposal): string {
  const { previousValues, currentValues } = proposal;
  return joinDetails(
    getChangedFields(proposal)
      .filter((field) => previousValues[field] !== currentValues[field])
      .map(
        (field) =>
          `${strings.fields[field]}: ${formatValue(previousValues, field)}`
      )
  );
}

export function QueuedProposalCard({
  proposal,
}: {
  readonly proposal: QueuedProposal;
}): ReactNode {
  const now = useNow();
  const cache = useApiCache();
  const { showConfirmation, showToast, showApiError } = useOverlays();
  const createOptions = (successMessage: string) => ({
    invalidates: AFFECTED_OPERATIONS,
    onError: (error: unknown) => showApiError(error, strings.errors),
    onSuccess() {
      showToast(successMessage);
      cache.updateItems('listQueuedProposals', (items) =>
        items.filter(({ id }) => id !== proposal.id)
      );
    },
  });
  const approval = useApiMutation(
    'approveProposal',
    createOptions(strings.queue.approved)
  );
  const rejection = useApiMutation(
    'rejectProposal',
    createOptions(strings.queue.rejected)
  );
  const input = { path: { id: proposal.id } };

  return (
    <Card padding="lg" gap="md" testID="proposal">
      <ProposalSummary
        proposal={proposal}
        oldValues={proposal.currentValues}
        detail={joinDetails([
          formatScore(proposal.score),
          formatAge(proposal.createdAt, now),
        ])}
      />
      {proposal.isStale && (
        <Banner
          tone="warning"
          icon={History}
          message={strings.queue.stale(describeStaleValues(proposal))}
        />
      )}
      <Row gap="md" isWrapping>
        <Column style={{ flexGrow: 1 }}>
          <Button
            label={strings.queue.reject}
            variant="neutral"
            isCompact
            requiresNetwork
            isLoading={rejection.isPending}
            isDisabled={approval.isPending}
            onPress={() =>
              showConfirmation({
                ...strings.queue.rejectConfirmation,
                isDestructive: true,
                onConfirm: () => rejection.mutate(input),
              })
            }
          />
        </Column>
        <Column style={{ flexGrow: 1 }}>
          <Button
            label={strings.queue.approve}
            icon={Check}
            isCompact
            requiresNetwork
            isLoading={approval.isPending}
            isDisabled={rejection.isPending}
            onPress={() => approval.mutate(input)}
          />
        </Column>
      </Row>
    </Card>
  );
}
