import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useApiList } from '@/core/api/use-api-list';
import { CardListSkeleton } from '@/core/components/card-list-skeleton';
import { EmptyState } from '@/core/components/empty-state';
import { ListScreen } from '@/core/components/screen/list-screen';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useSession } from '@/core/session/session-context';
import { SIGN_IN_ACTION } from '@/features/auth/presentation/sign-in-action';

import { strings } from '../../../strings';
import { ProposalCard } from './_proposal-card';
import { useVoting } from './_use-voting';

const OPERATIONS = {
  open: 'listOpenProposals',
  mine: 'listOwnProposals',
} as const;

type ListName = keyof typeof OPERATIONS;

const LIST_OPTIONS = [
  { value: 'open', label: strings.edits.lists.open },
  { value: 'mine', label: strings.edits.lists.mine },
] as const;

const BROWSE_ACTION = {
  label: strings.edits.browseRoster,
  onPress: () => router.dismissTo('/roster'),
};

export function EditsScreen(): ReactNode {
  const [listName, setListName] = useState<ListName>('open');
  const { session } = useSession();
  const needsSignIn = listName === 'mine' && !session;
  const query = useApiList(
    OPERATIONS[listName],
    {},
    { enabled: !needsSignIn, staleTime: 0 }
  );
  const { castVote, applyPendingVote } = useVoting();
  return (
    <ListScreen
      title={strings.edits.title}
      offlineMessage={strings.edits.offline}
      header={
        <SegmentedControl<ListName>
          accessibilityLabel={strings.edits.title}
          options={LIST_OPTIONS}
          value={listName}
          onChange={setListName}
        />
      }
      query={query}
      items={needsSignIn ? [] : query.data?.map(applyPendingVote)}
      getKey={({ id }) => id}
      renderItem={(proposal) => (
        <ProposalCard
          proposal={proposal}
          onVote={(value) => castVote({ id: proposal.id, value })}
        />
      )}
      separator="gap"
      skeleton={<CardListSkeleton heading="chip" />}
      empty={
        needsSignIn ? (
          <EmptyState {...strings.edits.guest} action={SIGN_IN_ACTION} />
        ) : (
          <EmptyState
            {...strings.edits.empty[listName]}
            action={BROWSE_ACTION}
          />
        )
      }
    />
  );
}
