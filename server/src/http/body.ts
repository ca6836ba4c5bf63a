import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';

import { commonErrors } from './errors.ts';

export const MAX_JSON_BYTES = 64 * 1024;

export type BodyReader = (
  request: Request,
  response: Response
) => Promise<unknown>;

export function createJsonReader(): BodyReader {
  const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES }));
  return async (request, response): Promise<unknown> => {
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
    await parseUpload(request, response).catch((error: unknown) => {
      throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
        ? commonErrors.create(
            'payload_too_large',
            `file exceeds ${maxBytes} bytes`
          )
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
