import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ChipRow } from '@/core/components/chip';
import { Column } from '@/core/components/layout';
import { SectionHeader } from '@/core/components/section-header';
import { Touchable } from '@/core/components/touchable';
import { RADII } from '@/core/theme/tokens';
import {
  getPhotoPath,
  RemotePhoto,
} from '@/features/photos/presentation/components/remote-photo';
import type { Sighting } from '@/features/sightings/domain/sighting';

import { strings } from '../../strings';

const PHOTO_SIZE = { width: 156, height: 117 };
const MAX_PHOTO_COUNT = 20;

/** Renders nothing when no sighting has a photo. */
export function SightingPhotos({
  sightings,
}: {
  readonly sightings: readonly Sighting[];
}): ReactNode {
  const photos = sightings
    .flatMap((sighting) =>
      sighting.photos.map((photo) => ({ sighting, photo }))
    )
    .slice(0, MAX_PHOTO_COUNT);
  if (photos.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeader title={strings.sightings.photos} />
      <ChipRow>
        {photos.map(({ sighting, photo }) => (
          <Touchable
            key={photo.storageKey}
            aria-label={strings.sightings.photoLabel(sighting.author.handle)}
            onPress={() => router.push(`/sighting/${sighting.id}`)}
          >
            <RemotePhoto
              path={getPhotoPath(photo.storageKey)}
              isThumbnail
              style={[PHOTO_SIZE, { borderRadius: RADII.field }]}
            />
          </Touchable>
        ))}
      </ChipRow>
    </Column>
  );
}
