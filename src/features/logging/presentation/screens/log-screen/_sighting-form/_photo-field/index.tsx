import { randomUUID } from 'expo-crypto';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { LIMITS } from '@/core/api/generated/limits';
import { Field } from '@/core/components/form/field';
import { Row } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useServices } from '@/core/services/services-context';
import type { PhotoOrigin } from '@/features/photos/domain/exif';
import {
  type PickedPhoto,
  usePhotoPicker,
} from '@/features/photos/presentation/use-photo-picker';
import { strings as photoStrings } from '@/features/photos/strings';

import { removePhotoFiles } from '../../../../../data/photo-files';
import type { DraftPhoto } from '../../../../../domain/draft';
import { strings } from '../../../../../strings';
import {
  useDraftField,
  useSightingFormContext,
} from '../../_use-sighting-form';
import { PhotoOriginOffer } from './_photo-origin-offer';
import { PhotoProgressTile, PhotoSourceTile, PhotoTile } from './_photo-tiles';

export function PhotoField(): ReactNode {
  const { files } = useServices();
  const { showErrorToast } = useOverlays();
  const { getValues } = useSightingFormContext();
  const { value: photos, onChange } = useDraftField('photos');
  const [initialPhotos] = useState(photos);
  const [origin, setOrigin] = useState<PhotoOrigin | null>(null);
  const freeSlotCount = LIMITS.sightings.maxPhotoCount - photos.length;

  // The picker's file is in the cache directory, which the system may clear.
  async function addPhoto(photo: PickedPhoto): Promise<void> {
    if (getValues('photos').length >= LIMITS.sightings.maxPhotoCount) return;
    const fileName = `${randomUUID()}.jpg`;
    const result = await files.importFile(photo.uri, fileName);
    if (result.isErr()) return showErrorToast(strings.form.saveFailed);
    onChange([...getValues('photos'), { fileName, storageKey: null }]);
    setOrigin((currentOrigin) => currentOrigin ?? photo.origin);
  }

  // An initial photo's file stays until the change is submitted.
  function removePhoto(photo: DraftPhoto, index: number): void {
    onChange(photos.filter((_photo, otherIndex) => otherIndex !== index));
    setOrigin(null);
    void removePhotoFiles(files, [photo], initialPhotos);
  }

  const picker = usePhotoPicker(addPhoto);
  const resumeSelection = useEffectEvent(picker.resumeSelection);
  useEffect(() => void resumeSelection(), []);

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
      {origin && (
        <PhotoOriginOffer origin={origin} onAccepted={() => setOrigin(null)} />
      )}
    </Field>
  );
}
