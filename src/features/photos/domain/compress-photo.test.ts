import { ok } from 'neverthrow';

import { compressPhoto } from './compress-photo';

function createEncoder(getByteCount) {
  return async (_uri, { maxSidePx, quality }) =>
    ok({
      uri: `${maxSidePx}px at ${quality}`,
      byteCount: getByteCount(quality),
    });
}

test('encodes at 2048 px and 80% when that fits 1.5 MB', async () => {
  const result = await compressPhoto(
    'photo.heic',
    createEncoder(() => 1_500_000)
  );

  expect(result.value.uri).toBe('2048px at 0.8');
});

test('lowers the quality of a photo that exceeds 1.5 MB at 80%', async () => {
  const result = await compressPhoto(
    'photo.heic',
    createEncoder((quality) => quality * 2_000_000)
  );

  expect(result.value.uri).toBe('2048px at 0.65');
});
