import { randomBytes } from 'node:crypto';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { createImage, postPhoto } from '../../../test/photos.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();

/** Uploads `content`, and downloads what the server stored. */
async function roundTripPhoto(content: Buffer, size = 'full') {
  const user = await createUser(server);
  const { body } = await postPhoto(user, content).expect(201);
  const download = await user.client
    .get(`/photos/${body.storageKey}?size=${size}`)
    .expect('Content-Type', 'image/jpeg');
  return { photo: body, metadata: await sharp(download.body).metadata() };
}

async function getRefusalCode(content: Buffer) {
  return (await postPhoto(await createUser(server), content)).body.code;
}

test('stores a 4032x3024 photo of orientation 6 upright at 1536x2048', async () => {
  const image = createImage(4032, 3024).withMetadata({ orientation: 6 });

  const { photo, metadata } = await roundTripPhoto(
    await image.jpeg().toBuffer()
  );

  expect(photo).toMatchObject({ width: 1536, height: 2048 });
  expect(metadata).toMatchObject({ width: 1536, height: 2048 });
});

test('compresses a detailed photo to 1.5 MB instead of refusing it', async () => {
  const raw = { width: 2048, height: 2048, channels: 3 } as const;
  const noise = sharp(randomBytes(2048 * 2048 * 3), { raw });
  const content = await noise.jpeg({ quality: 80 }).toBuffer();

  const { metadata } = await roundTripPhoto(content);

  expect(content.length).toBeGreaterThan(1_500_000);
  expect(metadata.size).toBeLessThanOrEqual(1_500_000);
});

test.each(['full', 'thumbnail'])('strips the geotag from %s', async (size) => {
  const content = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 7/1 24/1' } })
    .jpeg()
    .toBuffer();

  const { metadata } = await roundTripPhoto(content, size);

  expect((await sharp(content).metadata()).exif).toBeDefined();
  expect(metadata.exif).toBeUndefined();
});

test('makes a thumbnail with a 400 px short side', async () => {
  const content = await createImage(1600, 800).jpeg().toBuffer();

  const { metadata } = await roundTripPhoto(content, 'thumbnail');

  expect(metadata).toMatchObject({ width: 800, height: 400 });
});

test('accepts a JPEG with extraneous bytes between its segments', async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  const scanOffset = jpeg.indexOf(Buffer.from([0xff, 0xda]));
  const content = Buffer.concat([
    jpeg.subarray(0, scanOffset),
    Buffer.from([1, 2, 3]),
    jpeg.subarray(scanOffset),
  ]);

  const { photo } = await roundTripPhoto(content);

  expect(photo).toMatchObject({ width: 640, height: 480 });
});

test.each([
  ['a PNG', () => createImage().png().toBuffer()],
  ['an SVG', () => Buffer.from('<svg width="9" height="9"/>')],
  ['an empty file', () => Buffer.alloc(0)],
  [
    'a truncated JPEG',
    async () => (await createImage().jpeg().toBuffer()).subarray(0, 900),
  ],
])('refuses %s', async (_name, createContent) => {
  expect(await getRefusalCode(await createContent())).toBe('photo_invalid');
});

test('refuses more than 25 megapixels', async () => {
  const content = await createImage(5001, 5000).jpeg().toBuffer();

  expect(await getRefusalCode(content)).toBe('photo_too_large');
});

test('refuses more than 5 MB', async () => {
  const content = Buffer.alloc(5_000_001);

  expect(await getRefusalCode(content)).toBe('payload_too_large');
});
