import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { Text } from '@/core/components/text';
import { useFormatHandle } from '@/core/hooks/use-format-handle';
import { Avatar } from '@/features/photos/presentation/components/avatar';

import type { Giveaway } from '../../domain/giveaway';
import { strings } from '../../strings';

/** The result of a closed giveaway. */
export function GiveawayWinner({
  giveaway: { winner, hasWinner },
}: {
  readonly giveaway: Giveaway;
}): ReactNode {
  const formatHandle = useFormatHandle();
  if (!winner) {
    return (
      <Text variant="callout" color="textSecondary">
        {hasWinner ? strings.result.hiddenWinner : strings.result.noWinner}
      </Text>
    );
  }
  return (
    <ListRow
      leading={
        // The padding widens the avatar to the card's icon, to align the handle with the title.
        <Column paddingX="xxs">
          <Avatar user={winner} />
        </Column>
      }
      title={formatHandle(winner.handle)}
      titleVariant="bodyStrong"
      subtitle={strings.result.winner}
      onPress={() => router.push(`/user/${winner.id}`)}
    />
  );
}
