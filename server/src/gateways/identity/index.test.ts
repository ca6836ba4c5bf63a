import { exportPKCS8, generateKeyPair } from 'jose';
import { expect, test } from 'vitest';

import { createIdentityProviders } from './index.ts';

const APPLE_IDS = {
  APPLE_CLIENT_ID: 'app',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
};

async function getProviderNames(environment) {
  return (await createIdentityProviders(environment)).map(({ name }) => name);
}

test('configures no provider by default', async () => {
  expect(await getProviderNames({})).toEqual([]);
});

test('configures Google from its client ids', async () => {
  expect(await getProviderNames({ GOOGLE_CLIENT_IDS: 'a, b' })).toEqual([
    'google',
  ]);
});

test('reads an Apple key that is written on one line', async () => {
  const { privateKey } = await generateKeyPair('ES256', {
    extractable: true,
  });
  const key = (await exportPKCS8(privateKey)).replaceAll('\n', '\\n');
  expect(
    await getProviderNames({ ...APPLE_IDS, APPLE_PRIVATE_KEY: key })
  ).toEqual(['apple']);
});

test('names what a partial Apple configuration lacks', async () => {
  await expect(getProviderNames(APPLE_IDS)).rejects.toThrow(
    'APPLE_PRIVATE_KEY is required'
  );
});

test('names an unreadable Apple key', async () => {
  await expect(
    getProviderNames({ ...APPLE_IDS, APPLE_PRIVATE_KEY: 'key.p8' })
  ).rejects.toThrow('APPLE_PRIVATE_KEY must be the content of a .p8 file');
});
