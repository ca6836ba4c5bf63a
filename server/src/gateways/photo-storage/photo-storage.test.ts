import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  CreateBucketCommand,
  DeleteBucketCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { createDiskPhotoStorage } from './disk.ts';
import { createS3PhotoStorage } from './s3.ts';

const { S3_TEST_ENDPOINT } = process.env;

async function openDiskStorage() {
  const directory = await mkdtemp(path.join(tmpdir(), 'rollby-storage-'));
  return {
    ...createDiskPhotoStorage(directory),
    close: () => rm(directory, { recursive: true }),
  };
}

async function openS3Storage() {
  const client = new S3Client({
    endpoint: S3_TEST_ENDPOINT,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: 'test', secretAccessKey: 'test' },
  });
  const Bucket = `rollby-test-${randomUUID()}`;
  await client.send(new CreateBucketCommand({ Bucket }));
  return {
    ...createS3PhotoStorage(client, Bucket),
    close: () => client.send(new DeleteBucketCommand({ Bucket })),
  };
}

const implementations = [
  { name: 'disk', openStorage: openDiskStorage },
  ...(S3_TEST_ENDPOINT ? [{ name: 'S3', openStorage: openS3Storage }] : []),
];

describe.each(implementations)('$name', ({ openStorage }) => {
  const key = 'photo.full.jpg';
  const content = Buffer.from([0xff, 0xd8, 0x00, 0x80]);
  let storage;

  beforeAll(async () => {
    storage = await openStorage();
  });
  afterEach(() => storage.remove(key));
  afterAll(() => storage.close());

  test('reads the bytes that were written', async () => {
    await storage.write(key, content);

    expect(await storage.read(key)).toEqual(content);
  });

  test('reads null for an unknown key', async () => {
    expect(await storage.read(key)).toBeNull();
  });

  test('reads null after a removal', async () => {
    await storage.write(key, content);

    await storage.remove(key);

    expect(await storage.read(key)).toBeNull();
  });

  test('removes an unknown key without an error', async () => {
    await expect(storage.remove(key)).resolves.toBeUndefined();
  });
});
