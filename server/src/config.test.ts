import { exportPKCS8, generateKeyPair } from 'jose';
import { describe, expect, test } from 'vitest';

import { parseSettings, serverSettingsSchema } from './config.ts';
import { createIdentityProviders } from './gateways/identity/index.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/rollby',
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'codes@example.com',
};

function parseServerSettings(variables) {
  return parseSettings(serverSettingsSchema, {
    ...REQUIRED_VARIABLES,
    ...variables,
  });
}

describe('server settings', () => {
  test('names every missing variable', () => {
    expect(() => parseSettings(serverSettingsSchema, {})).toThrow(
      'Invalid configuration: DATABASE_URL is required; SMTP_URL is required; MAIL_FROM is required'
    );
  });

  test('uses the default for an empty variable', () => {
    expect(parseServerSettings({ PORT: '' }).PORT).toBe(3000);
  });

  test('names a variable that is out of range', () => {
    expect(() => parseServerSettings({ PORT: '70000' })).toThrow('PORT');
  });

  test('refuses an SMTP address without its scheme', () => {
    expect(() =>
      parseServerSettings({ SMTP_URL: 'mail.example.com:587' })
    ).toThrow('SMTP_URL must be an smtp: or smtps: URL');
  });
});

describe('identity provider settings', () => {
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
});
