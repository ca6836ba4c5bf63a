import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { err, ok } from 'neverthrow';
import { Platform } from 'react-native';

import type { SocialSignInProvider } from '@/core/services/sign-in';

import type { BuildSettings } from './build-settings';

/** @returns null when a client ID that the platform needs is not set. */
export function createGoogleSignIn({
  googleWebClientId: webClientId,
  googleIosClientId: iosClientId,
}: Pick<
  BuildSettings,
  'googleWebClientId' | 'googleIosClientId'
>): SocialSignInProvider | null {
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) return null;
  GoogleSignin.configure({ webClientId, iosClientId });

  return {
    name: 'google',
    requestCredential: async () => {
      try {
        await GoogleSignin.hasPlayServices({
          showPlayServicesUpdateDialog: true,
        });
        // Otherwise Android reuses the last account without showing a chooser.
        await GoogleSignin.signOut();
        const response = await GoogleSignin.signIn();
        if (response.type === 'cancelled') return err('cancelled');
        const { idToken } = response.data;
        return idToken ? ok({ idToken }) : err('unavailable');
      } catch {
        return err('unavailable');
      }
    },
  };
}
