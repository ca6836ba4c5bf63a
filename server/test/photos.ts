import sharp from 'sharp';

import type { TestUser } from './factories.ts';

export function createImage(width = 640, height = 480) {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } });
}

export function postPhoto(user: Pick<TestUser, 'client'>, content: Buffer) {
  return user.client.post('/photos').attach('file', content, 'photo.jpg');
}

/** Uploads a small JPEG, and returns its storage key. */
export async function uploadPhoto(user: TestUser): Promise<string> {
  const content = await createImage().jpeg().toBuffer();
  const response = await postPhoto(user, content).expect(201);
  return response.body.storageKey;
}
