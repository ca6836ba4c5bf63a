import * as ImagePicker from 'expo-image-picker';
import { err, ok } from 'neverthrow';

import { photoLibrary } from './photo-library';

jest.mock('expo-image-picker');
const sdk = jest.mocked(ImagePicker);

const ASSET = { uri: 'file:///cache/a.jpg', width: 4032, height: 3024 };

function selectAssets(...assets: ImagePicker.ImagePickerAsset[]) {
  sdk.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

test('returns an image without EXIF with no tags', async () => {
  selectAssets({ ...ASSET, exif: null });

  expect(await photoLibrary.pickImages(4)).toEqual(
    ok([{ ...ASSET, exif: {} }])
  );
});

test('returns the EXIF tags of an image', async () => {
  const asset = { ...ASSET, exif: { DateTimeOriginal: '2027:01:09 16:25:00' } };
  selectAssets(asset);

  expect(await photoLibrary.pickImages(1)).toEqual(ok([asset]));
});

test('limits the selection to maxCount images', async () => {
  selectAssets();

  await photoLibrary.pickImages(2);

  expect(sdk.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 2 })
  );
});

test('returns no images when the user cancels', async () => {
  sdk.launchImageLibraryAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });

  expect(await photoLibrary.pickImages(4)).toEqual(ok([]));
});

test('is unavailable when the picker fails', async () => {
  sdk.launchImageLibraryAsync.mockRejectedValue(new Error('Unreadable file'));

  expect(await photoLibrary.pickImages(4)).toEqual(err('unavailable'));
});

test('recovers a selection that was interrupted', async () => {
  sdk.getPendingResultAsync.mockResolvedValue({
    canceled: false,
    assets: [ASSET],
  });

  expect(await photoLibrary.getInterruptedSelection()).toEqual(
    ok([{ ...ASSET, exif: {} }])
  );
});

test('is unavailable when an interrupted selection is unreadable', async () => {
  sdk.getPendingResultAsync.mockRejectedValueOnce(new Error('Unreadable file'));

  expect(await photoLibrary.getInterruptedSelection()).toEqual(
    err('unavailable')
  );
});

test('discards an interrupted selection when the picker opens again', async () => {
  sdk.getPendingResultAsync
    .mockResolvedValueOnce({ canceled: false, assets: [ASSET] })
    .mockResolvedValue(null);
  selectAssets();

  await photoLibrary.pickImages(1);

  expect(await photoLibrary.getInterruptedSelection()).toEqual(ok([]));
});

test('opens the picker when an interrupted selection is unreadable', async () => {
  sdk.getPendingResultAsync.mockRejectedValueOnce(new Error('Unreadable file'));
  selectAssets(ASSET);

  expect((await photoLibrary.pickImages(1)).unwrapOr([])).toHaveLength(1);
});

test.each([null, { code: 'E_FAILED', message: 'Failed' }])(
  'recovers nothing from the pending result %j',
  async (result) => {
    sdk.getPendingResultAsync.mockResolvedValue(result);

    expect(await photoLibrary.getInterruptedSelection()).toEqual(ok([]));
  }
);
