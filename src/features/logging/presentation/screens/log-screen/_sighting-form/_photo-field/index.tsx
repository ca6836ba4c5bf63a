import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactNode, useState } from 'react';

import { LIMITS } from '@/core/api/generated/limits';
import { Field } from '@/core/components/form/field';
import { Row } from '@/core/components/layout';
import { useChangeAnnouncement } from '@/core/hooks/use-announcement';
import { strings as coreStrings } from '@/core/i18n/strings';
import { useServices } from '@/core/services/services-context';
import { strings as photoStrings } from '@/features/photos/strings';

import { removePhotoFiles } from '../../../../../data/photo-files';
import type { DraftPhoto } from '../../../../../domain/draft';
import { strings } from '../../../../../strings';
import { useDraftField } from '../../_use-sighting-form';
import type { PhotoImport } from '../_use-photo-import';
import { PhotoOriginOffer } from './_photo-origin-offer';
import { PhotoProgressTile, PhotoSourceTile, PhotoTile } from './_photo-tiles';

/** Precedes the origin offer, because iOS speaks only the last announcement. */
function PhotoCountAnnouncer({ count }: { readonly count: number }): null {
  useChangeAnnouncement(
    coreStrings.fieldValue(strings.photos.label, strings.photos.hint(count))
  );
  return null;
}

export function PhotoField({
  picker,
  origin,
  clearOrigin,
}: PhotoImport): ReactNode {
  const { files } = useServices();
  const { value: photos, onChange } = useDraftField('photos');
  const [initialPhotos] = useState(photos);
  const freeSlotCount = LIMITS.sightings.maxPhotoCount - photos.length;

  // An initial photo's file stays until the form closes, because an edit can be discarded.
  function removePhoto(photo: DraftPhoto, index: number): void {
    onChange(photos.filter((_photo, otherIndex) => otherIndex !== index));
    clearOrigin();
    void removePhotoFiles(files, [photo], initialPhotos);
  }

  return (
    <Field
      label={strings.photos.label}
      hint={strings.photos.hint(photos.length)}
    >
      <Row gap="sm" isWrapping>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.fileName ?? photo.storageKey}
            photo={photo}
            removeLabel={strings.photos.remove(index + 1)}
            onRemove={() => removePhoto(photo, index)}
          />
        ))}
        {picker.isProcessing && <PhotoProgressTile />}
        {freeSlotCount > 0 && !picker.isProcessing && (
          <>
            <PhotoSourceTile
              icon={Camera}
              label={photoStrings.takePhoto}
              onPress={picker.takePhoto}
            />
            <PhotoSourceTile
              icon={ImagePlus}
              label={photoStrings.choosePhoto}
              onPress={() => picker.choosePhotos(freeSlotCount)}
            />
          </>
        )}
      </Row>
      <PhotoCountAnnouncer count={photos.length} />
      {origin && <PhotoOriginOffer origin={origin} onAccepted={clearOrigin} />}
    </Field>
  );
}
