import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import TrainTrack from 'lucide-react-native/icons/train-track';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { RowGroup } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { useSuggestEdit } from '@/features/proposals/presentation/hooks/use-suggest-edit';
import { useRailroad } from '@/features/railroads/data/use-railroads';

import type { Sighting } from '../../../domain/sighting';
import { strings } from '../../../strings';

interface TrainDetailsProps {
  readonly sighting: Sighting;
  /** The server has not yet matched the symbol of a pending edit to the roster. */
  readonly hasPendingEdit: boolean;
}

export function TrainDetails({
  sighting: { railroadId, symbol, trainSymbolId, railcamName },
  hasPendingEdit,
}: TrainDetailsProps): ReactNode {
  const railroad = useRailroad(railroadId);
  const suggestEdit = useSuggestEdit();
  const symbolLink = trainSymbolId
    ? {
        subtitle: strings.detail.symbolHint,
        onPress: () => router.push(`/symbol/${trainSymbolId}`),
      }
    : !hasPendingEdit && {
        subtitle: strings.detail.notInRoster,
        onPress: () =>
          suggestEdit({
            targetType: 'symbol',
            railroadId,
            entryKey: symbol ?? undefined,
          }),
      };
  if (!railroad && !symbol && !railcamName) return null;
  return (
    <RowGroup>
      {symbol !== null && (
        <ListRow
          icon={Route}
          tone="blue"
          title={strings.detail.symbol(symbol)}
          {...symbolLink}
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
