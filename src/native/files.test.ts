import { File, Paths } from 'expo-file-system';
import { err } from 'neverthrow';

import { files } from './files';

// jest-expo backs expo-file-system with an in-memory file system.

afterEach(() => jest.restoreAllMocks());

test('reads the text that was written last', async () => {
  await files.writeText('cache.json', 'first');
  await files.writeText('cache.json', 'second');

  expect(await files.readText('cache.json')).toBe('second');
});

test('keeps the previous text when a write fails midway', async () => {
  await files.writeText('cache.json', 'first');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(async function (
    this: File
  ) {
    this.writeSync('sec');
    throw new Error('The disk is full');
  });

  await expect(files.writeText('cache.json', 'second')).rejects.toThrow();

  expect(await files.readText('cache.json')).toBe('first');
});

test('keeps an imported file after its source is deleted', async () => {
  const source = new File(Paths.cache, 'source.jpg');
  await source.write('pixels');

  await files.importFile(source.uri, 'photo.jpg');
  source.delete();

  expect(await files.readText('photo.jpg')).toBe('pixels');
});

test('fails to import a missing file', async () => {
  const source = new File(Paths.cache, 'missing.jpg');

  expect(await files.importFile(source.uri, 'copy.jpg')).toEqual(
    err('unavailable')
  );
});

test('has no URI for a removed file', async () => {
  await files.writeText('removed.txt', 'text');

  await files.remove('removed.txt');

  expect(await files.getUri('removed.txt')).toBeNull();
});

test('removes a missing file without an error', async () => {
  await expect(files.remove('missing.txt')).resolves.toBeUndefined();
});

test('uploads a photo by its URI', async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation();

  await files.createUploadBody('file:///documents/photo.jpg');

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///documents/photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
