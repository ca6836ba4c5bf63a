import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';

import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useSettingsPrompt } from '@/core/components/overlays/use-settings-prompt';
import type {
  LibraryImage,
  LibrarySelection,
  LocalImage,
} from '@/core/services/photos';
import { useServices } from '@/core/services/services-context';
import { useStoreApi } from '@/core/stores/use-store';

import { selectionStore } from '../data/selection-store';
import { compressPhoto } from '../domain/compress-photo';
import { type PhotoOrigin, readPhotoOrigin } from '../domain/exif';
import { strings } from '../strings';
import { cameraPicker } from './camera-picker';

/** A compressed JPEG in a temporary file. */
export interface PickedPhoto extends LocalImage {
  readonly origin: PhotoOrigin;
}

interface PhotoPicker {
  readonly takePhoto: () => Promise<void>;
  readonly choosePhotos: (maxCount: number) => Promise<void>;
  /** Asks whether to use the camera or the library, for one photo. */
  readonly showSourceMenu: () => void;
  /** Finishes this form's library selection during which Android killed the process. */
  readonly resumeSelection: () => Promise<void>;
  readonly isProcessing: boolean;
}

/**
 * Handles permissions and compression, then calls `onPhoto` for each photo.
 *
 * @param formKey - Identifies the caller across a restart. `resumeSelection` requires it.
 */
export function usePhotoPicker(
  onPhoto: (photo: PickedPhoto) => void | Promise<void>,
  formKey?: string
): PhotoPicker {
  const { camera, photoLibrary, encodeJpeg, reportError } = useServices();
  const { showErrorToast, showMenu } = useOverlays();
  const showSettingsPrompt = useSettingsPrompt();
  const openCamera = cameraPicker.useOpen();
  const store = useStoreApi(selectionStore);
  const [isProcessing, setIsProcessing] = useState(false);

  async function processImages(images: readonly LibraryImage[]): Promise<void> {
    setIsProcessing(true);
    for (const image of images) {
      const result = await compressPhoto(image.uri, encodeJpeg);
      if (result.isErr()) showErrorToast(strings.unreadable);
      else
        await onPhoto({ ...result.value, origin: readPhotoOrigin(image.exif) });
    }
    setIsProcessing(false);
  }

  async function takePhoto(): Promise<void> {
    if (!(await camera.requestPermission()))
      return showSettingsPrompt(strings.cameraDenied);
    openCamera(null, (image) => void processImages([{ ...image, exif: {} }]));
  }

  function saveFormKey(key: string | null): Promise<void> {
    return store.saveState(() => ({ formKey: key })).catch(reportError);
  }

  async function importSelection(
    selection: Promise<LibrarySelection>
  ): Promise<void> {
    // The picker closes before it has downloaded and copied the files.
    setIsProcessing(true);
    const result = await selection;
    void saveFormKey(null);
    if (result.isOk()) return processImages(result.value);
    setIsProcessing(false);
    if (result.error === 'permission_denied')
      showSettingsPrompt(strings.libraryDenied);
    else showErrorToast(strings.unreadable);
  }

  async function choosePhotos(maxCount: number): Promise<void> {
    await importSelection(
      saveFormKey(formKey ?? null).then(() => photoLibrary.pickImages(maxCount))
    );
  }

  async function resumeSelection(): Promise<void> {
    await store.hydration;
    if (store.getState().formKey === formKey)
      await importSelection(photoLibrary.getInterruptedSelection());
  }

  return {
    takePhoto,
    choosePhotos,
    isProcessing,
    resumeSelection,
    showSourceMenu: () =>
      showMenu({
        items: [
          { label: strings.takePhoto, icon: Camera, onPress: takePhoto },
          {
            label: strings.choosePhoto,
            icon: ImagePlus,
            onPress: () => choosePhotos(1),
          },
        ],
      }),
  };
}
