import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { err, ok } from 'neverthrow';
import { Platform } from 'react-native';

import { createGoogleSignIn } from './google-sign-in';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  } satisfies Partial<typeof GoogleSignin>,
}));
const sdk = jest.mocked(GoogleSignin);

function requestCredential() {
  return createGoogleSignIn({
    googleWebClientId: 'web',
    googleIosClientId: 'ios',
  })?.requestCredential();
}

test('is not offered without a web client ID', () => {
  expect(createGoogleSignIn({ googleIosClientId: 'ios' })).toBeNull();
});

test('needs the iOS client ID on iOS only', () => {
  expect(createGoogleSignIn({ googleWebClientId: 'web' }) === null).toBe(
    Platform.select({ ios: true, android: false })
  );
});

test('returns the ID token', async () => {
  sdk.signIn.mockResolvedValue({
    type: 'success',
    data: {
      idToken: 'id-token',
      serverAuthCode: null,
      scopes: [],
      user: {
        id: 'subject',
        email: 'fan@example.com',
        name: null,
        givenName: null,
        familyName: null,
        photo: null,
      },
    },
  });

  expect(await requestCredential()).toEqual(ok({ idToken: 'id-token' }));
});

test('reports a cancellation', async () => {
  sdk.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await requestCredential()).toEqual(err('cancelled'));
});

test('is unavailable without Play services', async () => {
  sdk.hasPlayServices.mockRejectedValueOnce(new Error('Not available'));

  expect(await requestCredential()).toEqual(err('unavailable'));
});
