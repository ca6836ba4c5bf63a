import { ImageManipulator } from 'expo-image-manipulator';
import { err } from 'neverthrow';

import { encodeJpeg } from './jpeg-encoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ size: 900_000 })),
}));

const OPTIONS = { maxSidePx: 2048, quality: 0.8 };

function loadImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest
      .fn()
      .mockResolvedValue({ uri: 'file:///out.jpg', width, height }),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { image, context };
}

test.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])(
  'reduces the longer side of a %ix%i image',
  async (width, height, expectedSize) => {
    const { context } = loadImage(width, height);

    await encodeJpeg('file:///in.heic', OPTIONS);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  }
);

test('never enlarges an image', async () => {
  const { context } = loadImage(800, 600);

  await encodeJpeg('file:///in.png', OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
});

test('saves a JPEG at the given quality', async () => {
  const { image } = loadImage(800, 600);

  await encodeJpeg('file:///in.png', OPTIONS);

  expect(image.saveAsync).toHaveBeenCalledWith({
    format: 'jpeg',
    compress: 0.8,
  });
});

test('describes the saved file', async () => {
  loadImage(800, 600);

  const result = await encodeJpeg('file:///in.png', OPTIONS);

  expect(result.unwrapOr(null)).toEqual({
    uri: 'file:///out.jpg',
    width: 800,
    height: 600,
    byteCount: 900_000,
  });
});

test('releases the decoded image when saving fails', async () => {
  const { image } = loadImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('The disk is full'));

  await encodeJpeg('file:///in.png', OPTIONS);

  expect(image.release).toHaveBeenCalledTimes(1);
});

test('is unavailable when the image cannot be decoded', async () => {
  const { context } = loadImage(800, 600);
  context.renderAsync.mockRejectedValue(new Error('Corrupt image'));

  expect(await encodeJpeg('file:///in.png', OPTIONS)).toEqual(
    err('unavailable')
  );
});
