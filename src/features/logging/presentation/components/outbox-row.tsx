import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { Tag } from '@/core/components/tag';
import { useIsOnline } from '@/core/connectivity/connectivity-store';
import { useStoreState } from '@/core/stores/use-store';
import { SightingRow } from '@/features/sightings/presentation/components/sighting-row';
import { useLocality } from '@/features/tracks/data/use-locality';

import { outboxActivityStore } from '../../data/outbox-store';
import { getRailcamName, resolveLocomotives } from '../../domain/draft';
import { getItemKind, type OutboxItem } from '../../domain/outbox-item';
import { strings } from '../../strings';
import { formatPosition } from '../format-position';
import { DraftPhotoImage } from './draft-photo-image';

function useCaption({ draft, state }: OutboxItem): string {
  const isOnline = useIsOnline();
  const isSending = useStoreState(
    outboxActivityStore,
    ({ sendingId }) => sendingId === draft.id
  );
  if (state.status === 'refused') return strings.outbox.needsAttention;
  if (!isOnline) return strings.outbox.waitingForNetwork;
  return isSending || state.failureCount === 0
    ? strings.outbox.sending
    : strings.outbox.retrying;
}

interface OutboxRowProps {
  readonly item: OutboxItem;
  readonly onPress: () => void;
}

export function OutboxRow({ item, onPress }: OutboxRowProps): ReactNode {
  const { draft, state } = item;
  const tagLabels = strings.outbox.tags[getItemKind(item)];
  const [firstPhoto] = draft.photos;
  const locality = useLocality(draft.position)?.locality;
  return (
    <SightingRow
      sighting={{
        ...draft,
        photos: [],
        locality:
          locality ?? getRailcamName(draft) ?? formatPosition(draft.position),
        locomotives: resolveLocomotives(draft),
      }}
      photo={firstPhoto && <DraftPhotoImage {...firstPhoto} />}
      caption={useCaption(item)}
      tag={
        state.status === 'refused' ? (
          <Tag tone="error" icon={CircleAlert} label={tagLabels.refused} />
        ) : (
          <Tag icon={CloudUpload} label={tagLabels.pending} />
        )
      }
      onPress={onPress}
    />
  );
}
