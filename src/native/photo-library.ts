import { attemptAsync } from 'es-toolkit';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { err, ok } from 'neverthrow';
import { Platform } from 'react-native';

import type { LibraryImage, PhotoLibraryService } from '@/core/services/photos';

import { readExifOffset } from './exif-offset';

/** Android's picker omits the time offset, but its copy of the file has it. */
async function readTags({
  uri,
  exif,
}: ImagePicker.ImagePickerAsset): Promise<LibraryImage['exif']> {
  if (Platform.OS !== 'android' || !exif?.DateTimeOriginal) return exif ?? {};
  const offset = await new File(uri)
    .bytes()
    .then(readExifOffset)
    .catch(() => undefined);
  return offset ? { ...exif, OffsetTimeOriginal: offset } : exif;
}

async function getImages(
  result: ImagePicker.ImagePickerResult
): Promise<LibraryImage[]> {
  const images = [];
  // In sequence, so that only one file is in memory.
  for (const asset of result.assets ?? []) {
    const { uri, width, height } = asset;
    images.push({ uri, width, height, exif: await readTags(asset) });
  }
  return images;
}

/** The system picker runs outside the app, so it needs no permission. */
export const photoLibrary: PhotoLibraryService = {
  pickImages: async (maxCount) => {
    // Android keeps an interrupted selection until it is read, so it would be
    // mistaken for the result of this call.
    await attemptAsync(ImagePicker.getPendingResultAsync);
    try {
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        exif: true,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
        shouldDownloadFromNetwork: true,
      });
      return ok(await getImages(result));
    } catch {
      return err('unavailable');
    }
  },
  getInterruptedSelection: async () => {
    try {
      const result = await ImagePicker.getPendingResultAsync();
      return ok(result && 'assets' in result ? await getImages(result) : []);
    } catch {
      return err('unavailable');
    }
  },
};
