import { without } from 'es-toolkit';
import { useState } from 'react';

import { useApiCache } from '@/core/api/use-api-cache';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';

import {
  applyVote,
  type Proposal,
  type VoteValue,
} from '../../../domain/proposal';
import { strings } from '../../../strings';

interface Vote {
  readonly id: string;
  readonly value: VoteValue;
}

interface Voting {
  readonly castVote: (vote: Vote) => void;
  /** Shows the viewer's latest vote before the server has confirmed it. */
  readonly applyPendingVote: (proposal: Proposal) => Proposal;
}

export function useVoting(): Voting {
  const cache = useApiCache();
  const { showApiError } = useOverlays();
  const [pendingVotes, setPendingVotes] = useState<readonly Vote[]>([]);
  const { mutateAsync } = useApiMutation('castVote', {
    // Mutations in one scope reach the server in order.
    scope: { id: 'castVote' },
    onSuccess: (proposal) =>
      cache.updateItems('listOpenProposals', (items) =>
        items.map((item) => (item.id === proposal.id ? proposal : item))
      ),
  });

  async function sendVote(vote: Vote): Promise<void> {
    setPendingVotes((votes) => [...votes, vote]);
    try {
      await mutateAsync({ path: { id: vote.id }, body: { value: vote.value } });
    } catch (error) {
      showApiError(error, strings.errors);
      void cache.invalidate(['listOpenProposals']);
    }
    setPendingVotes((votes) => without(votes, vote));
  }

  return {
    castVote: useRequireSignIn((vote: Vote) => void sendVote(vote)),
    applyPendingVote(proposal) {
      const vote = pendingVotes.findLast(({ id }) => id === proposal.id);
      return vote ? applyVote(proposal, vote.value) : proposal;
    },
  };
}
