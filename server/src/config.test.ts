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
});
