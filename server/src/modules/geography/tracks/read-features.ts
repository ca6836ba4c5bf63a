import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Duplex, PassThrough, pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { TextDecoderStream } from 'node:stream/web';
import { createGunzip } from 'node:zlib';

import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';

import { OperatorError } from '../../../operator-error.ts';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

async function isGzipFile(filePath: string): Promise<boolean> {
  const end = GZIP_SIGNATURE.length - 1;
  const header = await buffer(createReadStream(filePath, { end }));
  return header.equals(GZIP_SIGNATURE);
}

/**
 * Yields the members of a GeoJSON file's `features`, one at a time.
 *
 * @param onProgress - Receives the fraction of the file that has been read.
 * @throws OperatorError when the file is unreadable, truncated or not JSON.
 */
export async function* readFeatures(
  filePath: string,
  onProgress: (fraction: number) => void
): AsyncGenerator {
  try {
    const { size } = await stat(filePath);
    const isGzip = await isGzipFile(filePath);
    const file = createReadStream(filePath);
    const features = streamArray.asStream();
    pipeline(
      file,
      isGzip ? createGunzip() : new PassThrough(),
      Duplex.fromWeb(new TextDecoderStream(), { objectMode: true }),
      pick.withParserAsStream({ filter: 'features', streamValues: false }),
      features,
      // An error destroys `features`, so the loop below throws it.
      () => undefined
    );
    for await (const { value } of features) {
      onProgress(file.bytesRead / size);
      yield value;
    }
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new OperatorError(
      `Cannot read ${filePath} as GeoJSON: ${error.message}`
    );
  }
}
