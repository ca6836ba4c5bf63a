import { describe, expect, test } from 'vitest';

import { parseSettings, serverSettingsSchema } from './config.ts';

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

  test('refuses an S3 endpoint without its scheme', () => {
    expect(() =>
      parseServerSettings({ S3_ENDPOINT: 'storage.example.com:9000' })
    ).toThrow('S3_ENDPOINT must be an http: or https: URL');
  });

  test('accepts an S3 endpoint on a single-label host', () => {
    const S3_ENDPOINT = 'http://storage:9000';

    expect(parseServerSettings({ S3_ENDPOINT })).toMatchObject({ S3_ENDPOINT });
  });
});
