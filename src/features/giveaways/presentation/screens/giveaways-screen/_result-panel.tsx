import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';

import { IconCircle } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { Text } from '@/core/components/text';
import { useSession } from '@/core/session/session-context';

import type { Giveaway } from '../../../domain/giveaway';
import { strings } from '../../../strings';
import { GiveawayWinner } from '../../components/giveaway-winner';

export function ResultPanel({
  giveaway,
}: {
  readonly giveaway: Giveaway;
}): ReactNode {
  const { accountId } = useSession();

  if (giveaway.phase === 'ended') {
    return (
      <Text variant="callout" color="textSecondary">
        {giveaway.hasEntered
          ? strings.result.pendingEntered
          : strings.result.pending}
      </Text>
    );
  }
  if (giveaway.winner?.id === accountId) {
    return (
      <ListRow
        leading={<IconCircle icon={PartyPopper} size="lg" />}
        title={strings.result.viewerWon}
        titleVariant="bodyStrong"
        subtitle={strings.result.claimPrize}
        onPress={() => router.push('/messages')}
      />
    );
  }
  return <GiveawayWinner giveaway={giveaway} />;
}
