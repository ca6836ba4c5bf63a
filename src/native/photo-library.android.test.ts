import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { photoLibrary } from './photo-library';

jest.mock('expo-image-picker');

/** A TIFF header, an IFD with the Exif IFD's offset, that IFD, and "-08:00". */
const LITTLE_ENDIAN_TIFF = `
  4949 2a00 08000000
  0100 6987 0400 01000000 1a000000 00000000
  0100 1190 0200 07000000 2c000000 00000000
  2d30383a303000`;
const BIG_ENDIAN_TIFF = `
  4d4d 002a 00000008
  0001 8769 0004 00000001 0000001a 00000000
  0001 9011 0002 00000007 0000002c 00000000
  2d30383a303000`;
const EXIF_MARKER = '457869660000';
const JPEG_PREFIX = `ffd8 ffe1 003b ${EXIF_MARKER}`;
/** The type of the Exif item precedes its data, and matches the marker. */
const HEIC_PREFIX = `${EXIF_MARKER} 0000 0e69726566 00000006 ${EXIF_MARKER}`;
const TAGS = { DateTimeOriginal: '2027:01:09 16:25:00' };

async function pickFileTags(hex: string) {
  const file = new File(Paths.cache, 'picked');
  const bytes = hex.match(/\w\w/g)?.map((byte) => parseInt(byte, 16)) ?? [];
  await file.write(new Uint8Array(bytes));
  jest.mocked(ImagePicker).launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, width: 4032, height: 3024, exif: TAGS }],
  });
  return (await photoLibrary.pickImages(1)).unwrapOr([])[0]?.exif;
}

test.each([
  ['a little-endian JPEG', JPEG_PREFIX + LITTLE_ENDIAN_TIFF],
  ['a big-endian JPEG', JPEG_PREFIX + BIG_ENDIAN_TIFF],
  ['a HEIC', HEIC_PREFIX + BIG_ENDIAN_TIFF],
])('reads the time offset from %s file', async (_format, hex) => {
  expect(await pickFileTags(hex)).toEqual({
    DateTimeOriginal: '2027:01:09 16:25:00',
    OffsetTimeOriginal: '-08:00',
  });
});

test.each([
  ['has no EXIF data', 'ffd8 ffd9'],
  ['has no offset tag', JPEG_PREFIX + BIG_ENDIAN_TIFF.replace('9011', '9010')],
  ['is truncated', `${JPEG_PREFIX} 4d4d 002a 00000008 0001`],
])('keeps the tags of a file that %s', async (_condition, hex) => {
  expect(await pickFileTags(hex)).toEqual({
    DateTimeOriginal: '2027:01:09 16:25:00',
  });
});
