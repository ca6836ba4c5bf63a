import { File, Paths } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { err, ok } from 'neverthrow';

import { encodeJpeg } from './jpeg-encoder';

jest.mock('expo-image-manipulator');

const OPTIONS = { maxSidePx: 2048, quality: 0.8 };

const savedFile = new File(Paths.cache, 'out.jpg');
const image: jest.Mocked<Pick<ImageRef, 'saveAsync' | 'release'>> = {
  saveAsync: jest.fn(),
  release: jest.fn(),
};
const context: jest.Mocked<
  Pick<ImageManipulatorContext, 'renderAsync' | 'release'>
> = { renderAsync: jest.fn(), release: jest.fn() };

beforeEach(async () => {
  await savedFile.write('pixels');
  image.saveAsync.mockResolvedValue({
    uri: savedFile.uri,
    width: 1536,
    height: 2048,
  });
  context.renderAsync.mockResolvedValue(image as Partial<ImageRef> as ImageRef);
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(
      context as Partial<ImageManipulatorContext> as ImageManipulatorContext
    );
});

test('decodes the image within maxSidePx, not at full size', async () => {
  await encodeJpeg('file:///in.heic', OPTIONS);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///in.heic', {
    maxWidth: 2048,
    maxHeight: 2048,
  });
});

test('saves a JPEG at the given quality', async () => {
  await encodeJpeg('file:///in.png', OPTIONS);

  expect(image.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.8,
  });
});

test('describes the saved file', async () => {
  expect(await encodeJpeg('file:///in.png', OPTIONS)).toEqual(
    ok({ uri: savedFile.uri, width: 1536, height: 2048, byteCount: 6 })
  );
});

test('releases the decoded image when saving fails', async () => {
  image.saveAsync.mockRejectedValue(new Error('The disk is full'));

  await encodeJpeg('file:///in.png', OPTIONS);

  expect(image.release).toHaveBeenCalledTimes(1);
});

test('is unavailable when the image cannot be decoded', async () => {
  context.renderAsync.mockRejectedValue(new Error('Corrupt image'));

  expect(await encodeJpeg('file:///in.png', OPTIONS)).toEqual(
    err('unavailable')
  );
});
