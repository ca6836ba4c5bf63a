import {
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import { err, ok } from 'neverthrow';
import { Platform } from 'react-native';

import type { SocialSignInProvider } from '@/core/services/sign-in';

import type { BuildSettings } from './build-settings';

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_REQUEST_CANCELED'
  );
}

/** @returns null where the build or the platform does not support it. */
export function createAppleSignIn({
  usesAppleSignIn,
}: Pick<BuildSettings, 'usesAppleSignIn'>): SocialSignInProvider | null {
  if (Platform.OS !== 'ios' || !usesAppleSignIn) return null;

  return {
    name: 'apple',
    requestCredential: async () => {
      const nonce = randomUUID();
      try {
        const { identityToken, authorizationCode } = await signInAsync({
          requestedScopes: [AppleAuthenticationScope.EMAIL],
          nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
        });
        if (!identityToken || !authorizationCode) return err('unavailable');
        return ok({ idToken: identityToken, nonce, authorizationCode });
      } catch (error) {
        return err(isCancellation(error) ? 'cancelled' : 'unavailable');
      }
    },
  };
}
