import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';

import { commonErrors, type HttpError } from './errors.ts';

export const MAX_JSON_BYTES = 64 * 1024;
const MULTIPART_OVERHEAD_BYTES = 4096;

export type BodyReader = (
  request: Request,
  response: Response
) => Promise<unknown>;

export function createTooLargeError(maxBytes: number): HttpError {
  return commonErrors.create(
    'payload_too_large',
    `The content exceeds ${maxBytes} bytes`
  );
}

/** Both parsers would receive the whole body before they refuse it. */
function isContentLengthAbove(request: Request, byteCount: number): boolean {
  return Number(request.headers['content-length']) > byteCount;
}

export function createJsonReader(): BodyReader {
  const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES }));
  return async (request, response): Promise<unknown> => {
    if (isContentLengthAbove(request, MAX_JSON_BYTES))
      throw createTooLargeError(MAX_JSON_BYTES);
    await parseJson(request, response);
    return request.body;
  };
}

/** Reads the multipart field `file` as `{ file: File }`. */
export function createUploadReader(maxBytes: number): BodyReader {
  const parseUpload = promisify(
    multer({ limits: { fileSize: maxBytes, files: 1, fields: 0 } }).single(
      'file'
    )
  );
  return async (request, response) => {
    if (isContentLengthAbove(request, maxBytes + MULTIPART_OVERHEAD_BYTES))
      throw createTooLargeError(maxBytes);
    await parseUpload(request, response).catch((error: unknown) => {
      throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
        ? createTooLargeError(maxBytes)
        : commonErrors.create(
            'invalid_input',
            'Expected one multipart field, file'
          );
    });
    const { file } = request;
    return {
      file: file && new File([new Uint8Array(file.buffer)], file.originalname),
    };
  };
}
