import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { formatDateTime } from '@/core/format/time';
import type { PhotoOrigin } from '@/features/photos/domain/exif';

import { strings } from '../../../../../strings';
import {
  useDraftField,
  useSightingFormContext,
} from '../../_use-sighting-form';

function getOfferMessage({ takenAt, position }: PhotoOrigin): string | null {
  if (!takenAt) return position && strings.photos.offerPosition;
  const time = formatDateTime(takenAt);
  return position
    ? strings.photos.offerBoth(time)
    : strings.photos.offerTime(time);
}

interface PhotoOriginOfferProps {
  readonly origin: PhotoOrigin;
  readonly onAccepted: () => void;
}

export function PhotoOriginOffer({
  origin,
  onAccepted,
}: PhotoOriginOfferProps): ReactNode {
  const { trigger } = useSightingFormContext();
  const observedAt = useDraftField('observedAt');
  const position = useDraftField('position');
  // For a railcam, `origin.position` is the user's position, not the train's.
  const isRailcam = useDraftField('source').value === 'railcam';
  const offer = { ...origin, position: isRailcam ? null : origin.position };
  const message = getOfferMessage(offer);

  function acceptOffer(): void {
    if (offer.takenAt) observedAt.onChange(offer.takenAt.toISOString());
    if (offer.position) position.onChange(offer.position);
    void trigger('observedAt');
    onAccepted();
  }

  return (
    message && (
      <Banner
        tone="primary"
        icon={Sparkles}
        isAnnounced
        message={message}
        action={{ label: strings.photos.accept, onPress: acceptOffer }}
      />
    )
  );
}
