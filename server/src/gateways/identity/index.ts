import { compact } from 'es-toolkit';
import { type CryptoKey, importPKCS8 } from 'jose';

import {
  appleSettingsSchema,
  googleSettingsSchema,
  parseOptionalSettings,
} from '../../config.ts';
import { OperatorError } from '../../operator-error.ts';
import { createAppleProvider } from './apple.ts';
import { createGoogleProvider } from './google.ts';
import type { IdentityProvider } from './identity-provider.ts';

/** A one-line environment variable spells each line break as `\n`. */
function importAppleKey(pem: string): Promise<CryptoKey> {
  return importPKCS8(pem.replaceAll('\\n', '\n').trim(), 'ES256').catch(() => {
    throw new OperatorError(
      'Invalid configuration: APPLE_PRIVATE_KEY must be the content of a .p8 file'
    );
  });
}

/** Creates the providers whose variables are set in `environment`. */
export async function createIdentityProviders(
  environment: NodeJS.ProcessEnv
): Promise<IdentityProvider[]> {
  const apple = parseOptionalSettings(appleSettingsSchema, environment);
  const google = parseOptionalSettings(googleSettingsSchema, environment);
  return compact([
    apple &&
      createAppleProvider({
        clientId: apple.APPLE_CLIENT_ID,
        teamId: apple.APPLE_TEAM_ID,
        keyId: apple.APPLE_KEY_ID,
        privateKey: await importAppleKey(apple.APPLE_PRIVATE_KEY),
      }),
    google &&
      createGoogleProvider(google.GOOGLE_CLIENT_IDS.trim().split(/\s*,\s*/)),
  ]);
}
