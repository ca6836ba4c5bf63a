import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import TrainTrack from 'lucide-react-native/icons/train-track';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { RowGroup } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';
import { useRailroad } from '@/features/railroads/data/use-railroads';

import type { Sighting } from '../../../domain/sighting';
import { strings } from '../../../strings';

export function TrainDetails({
  sighting: { railroadId, symbol, trainSymbolId, railcamName },
}: {
  readonly sighting: Sighting;
}): ReactNode {
  const railroad = useRailroad(railroadId);
  const suggestSymbol = useRequireSignIn(() =>
    router.navigate({
      pathname: '/edits/new',
      params: { targetType: 'symbol', railroadId, entryKey: symbol },
    })
  );
  if (!railroad && !symbol && !railcamName) return null;
  return (
    <RowGroup>
      {symbol !== null && (
        <ListRow
          icon={Route}
          tone="blue"
          title={strings.detail.symbol(symbol)}
          subtitle={
            trainSymbolId
              ? strings.detail.symbolHint
              : strings.detail.notInRoster
          }
          onPress={
            trainSymbolId
              ? () => router.push(`/symbol/${trainSymbolId}`)
              : suggestSymbol
          }
        />
      )}
      {railroad && (
        <ListRow
          icon={TrainTrack}
          title={railroad.name}
          subtitle={strings.detail.railroad}
        />
      )}
      {railcamName !== null && (
        <ListRow
          icon={Video}
          tone="pink"
          title={railcamName}
          subtitle={strings.sources.railcam}
        />
      )}
    </RowGroup>
  );
}
