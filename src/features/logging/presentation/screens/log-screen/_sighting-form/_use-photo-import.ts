import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { LIMITS } from '@/core/api/generated/limits';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useServices } from '@/core/services/services-context';
import type { PhotoOrigin } from '@/features/photos/domain/exif';
import {
  type PickedPhoto,
  usePhotoPicker,
} from '@/features/photos/presentation/use-photo-picker';

import { strings } from '../../../../strings';
import type { SightingForm } from '../_use-sighting-form';

export interface PhotoImport {
  readonly picker: ReturnType<typeof usePhotoPicker>;
  /** Of the first added photo that has a time or a position. */
  readonly origin: PhotoOrigin | null;
  readonly clearOrigin: () => void;
}

/** Adds picked photos to `form`. */
export function usePhotoImport(
  form: SightingForm,
  isNew: boolean
): PhotoImport {
  const { files } = useServices();
  const { showErrorToast } = useOverlays();
  const [origin, setOrigin] = useState<PhotoOrigin | null>(null);
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  // The picker's file is in the cache directory, which the system may clear.
  async function addPhoto(photo: PickedPhoto): Promise<void> {
    if (form.getValues('photos').length >= LIMITS.sightings.maxPhotoCount)
      return;
    const fileName = `${randomUUID()}.jpg`;
    const result = await files.importFile(photo.uri, fileName);
    if (result.isErr()) return showErrorToast(strings.form.saveFailed);
    if (!isMounted.current) return files.remove(fileName);
    const photos = [
      ...form.getValues('photos'),
      { fileName, storageKey: null },
    ];
    form.setValue('photos', photos, { shouldDirty: true });
    if (photo.origin.takenAt || photo.origin.position)
      setOrigin((currentOrigin) => currentOrigin ?? photo.origin);
  }

  // An empty draft is not stored, so its id changes on a restart.
  const picker = usePhotoPicker(addPhoto, isNew ? 'new' : form.getValues('id'));
  const resumeSelection = useEffectEvent(picker.resumeSelection);
  useEffect(() => void resumeSelection(), []);

  return { picker, origin, clearOrigin: () => setOrigin(null) };
}
