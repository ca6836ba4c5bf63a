import { range } from 'es-toolkit';

/** Precedes the TIFF header, in a JPEG file and in a HEIC file. */
const EXIF_MARKER = 'Exif\0\0';
const TIFF_SIGNATURES = { littleEndian: 'II*\0', bigEndian: 'MM\0*' };
const EXIF_IFD_TAG = 0x8769;
const OFFSET_TIME_ORIGINAL_TAG = 0x9011;
const IFD_ENTRY_BYTE_COUNT = 12;

function readAscii(bytes: Uint8Array, index: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(index, index + length));
}

function findTiffBytes(bytes: Uint8Array): Uint8Array | undefined {
  const headers = Object.values(TIFF_SIGNATURES).map(
    (signature) => EXIF_MARKER + signature
  );
  const firstByte = EXIF_MARKER.charCodeAt(0);
  let index = -1;
  while ((index = bytes.indexOf(firstByte, index + 1)) !== -1) {
    if (headers.includes(readAscii(bytes, index, EXIF_MARKER.length + 4)))
      return bytes.subarray(index + EXIF_MARKER.length);
  }
  return undefined;
}

/**
 * @returns The `OffsetTimeOriginal` tag of an image file, such as "-08:00".
 * @throws RangeError if the EXIF data is truncated.
 */
export function readExifOffset(bytes: Uint8Array): string | undefined {
  const tiff = findTiffBytes(bytes);
  if (!tiff) return undefined;
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.byteLength);
  const isLittleEndian = readAscii(tiff, 0, 4) === TIFF_SIGNATURES.littleEndian;

  // An IFD is an entry count, then entries of a tag, type, length and value index.
  function findValueIndex(ifdIndex: number, tag: number): number | undefined {
    const entryIndex = range(view.getUint16(ifdIndex, isLittleEndian))
      .map((ordinal) => ifdIndex + 2 + ordinal * IFD_ENTRY_BYTE_COUNT)
      .find((index) => view.getUint16(index, isLittleEndian) === tag);
    return entryIndex && view.getUint32(entryIndex + 8, isLittleEndian);
  }

  const firstIfdIndex = view.getUint32(4, isLittleEndian);
  const exifIfdIndex = findValueIndex(firstIfdIndex, EXIF_IFD_TAG);
  const valueIndex =
    exifIfdIndex && findValueIndex(exifIfdIndex, OFFSET_TIME_ORIGINAL_TAG);
  return valueIndex ? readAscii(tiff, valueIndex, '+00:00'.length) : undefined;
}
