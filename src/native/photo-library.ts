import * as ImagePicker from 'expo-image-picker';
import { err, ok } from 'neverthrow';

import type { LibraryImage, PhotoLibraryService } from '@/core/services/photos';

function getImages(result: ImagePicker.ImagePickerResult): LibraryImage[] {
  if (result.canceled) return [];
  return result.assets.map(({ uri, width, height, exif }) => ({
    uri,
    width,
    height,
    exif: exif ?? {},
  }));
}

/** The system picker runs outside the app, so it needs no permission. */
export const photoLibrary: PhotoLibraryService = {
  pickImages: async (maxCount) => {
    try {
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        exif: true,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
      });
      // Android's fallback picker ignores selectionLimit.
      return ok(getImages(result).slice(0, maxCount));
    } catch {
      return err('unavailable');
    }
  },
  getInterruptedSelection: async () => {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getImages(result) : [];
  },
};
