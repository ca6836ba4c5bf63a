import { openAsBlob } from 'node:fs';
import { join } from 'node:path';

import type { Account } from './accounts';

export const PHOTO_PATH = join(__dirname, 'train.jpg');

/** @returns The photo's storage key. */
export async function uploadPhoto({ api }: Account): Promise<string> {
  const body = new FormData();
  body.append(
    'file',
    await openAsBlob(PHOTO_PATH, { type: 'image/jpeg' }),
    'train.jpg'
  );
  const { data } = await api.post<{ storageKey: string }>('/photos', body);
  return data.storageKey;
}
