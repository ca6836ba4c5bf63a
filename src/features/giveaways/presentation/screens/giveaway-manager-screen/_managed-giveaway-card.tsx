import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Text } from '@/core/components/text';

import type { Giveaway } from '../../../domain/giveaway';
import { strings } from '../../../strings';
import { GiveawayCard } from '../../components/giveaway-card';
import { GiveawayWinner } from '../../components/giveaway-winner';
import { DraftActions } from './_draft-actions';
import { DrawButton } from './_draw-button';

export function ManagedGiveawayCard({
  giveaway,
}: {
  readonly giveaway: Giveaway;
}): ReactNode {
  const { phase, winner } = giveaway;
  return (
    <GiveawayCard giveaway={giveaway}>
      <Text variant="captionStrong">
        {strings.entry.requirement(giveaway.minSightings)}
      </Text>
      {phase === 'draft' && <DraftActions giveaway={giveaway} />}
      {phase === 'ended' && <DrawButton giveaway={giveaway} />}
      {phase === 'closed' && <GiveawayWinner giveaway={giveaway} />}
      {winner && (
        <Button
          label={strings.manager.messageWinner}
          icon={MessageCircle}
          variant="tinted"
          isCompact
          onPress={() => router.push(`/moderation/inbox/${winner.id}`)}
        />
      )}
    </GiveawayCard>
  );
}
