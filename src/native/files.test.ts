import { File, Paths } from 'expo-file-system';
import { err } from 'neverthrow';

import { files } from './files';

// jest-expo backs expo-file-system with an in-memory file system.

afterEach(() => jest.restoreAllMocks());

test('keeps an imported file after its source is deleted', async () => {
  const source = new File(Paths.cache, 'source.jpg');
  await source.write('pixels');

  await files.importFile(source.uri, 'photo.jpg');
  source.delete();

  expect(await new File(Paths.document, 'photo.jpg').text()).toBe('pixels');
});

test('fails to import a missing file', async () => {
  const source = new File(Paths.cache, 'missing.jpg');

  expect(await files.importFile(source.uri, 'copy.jpg')).toEqual(
    err('unavailable')
  );
});

test('has no URI for a removed file', async () => {
  await new File(Paths.document, 'removed.txt').write('text');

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
