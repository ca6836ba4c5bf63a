import {
  AppleAuthenticationUserDetectionStatus,
  signInAsync,
} from 'expo-apple-authentication';
import { digestStringAsync, randomUUID } from 'expo-crypto';
import { err, ok } from 'neverthrow';
import { Platform } from 'react-native';

import { createAppleSignIn } from './apple-sign-in';

jest.mock('expo-apple-authentication');
jest.mock('expo-crypto', () => jest.createMockFromModule('expo-crypto'));

function requestCredential() {
  jest.replaceProperty(Platform, 'OS', 'ios');
  return createAppleSignIn({ usesAppleSignIn: true })?.requestCredential();
}

beforeEach(() => {
  jest.mocked(randomUUID).mockReturnValue('raw-nonce');
  jest
    .mocked(digestStringAsync)
    .mockImplementation(async (algorithm, text) => `${algorithm}(${text})`);
  jest.mocked(signInAsync).mockResolvedValue({
    identityToken: 'id-token',
    authorizationCode: 'code',
    user: 'subject',
    email: null,
    fullName: null,
    state: null,
    realUserStatus: AppleAuthenticationUserDetectionStatus.UNKNOWN,
  });
});

afterEach(() => jest.restoreAllMocks());

test('is offered on iOS only', () => {
  expect(createAppleSignIn({ usesAppleSignIn: true }) !== null).toBe(
    Platform.select({ ios: true, android: false })
  );
});

test('is not offered in a build without the capability', () => {
  expect(createAppleSignIn({ usesAppleSignIn: false })).toBeNull();
});

test('sends Apple the hash of the nonce', async () => {
  await requestCredential();

  expect(signInAsync).toHaveBeenCalledWith(
    expect.objectContaining({ nonce: 'SHA-256(raw-nonce)' })
  );
});

test('returns the token, the raw nonce and the authorization code', async () => {
  expect(await requestCredential()).toEqual(
    ok({ idToken: 'id-token', nonce: 'raw-nonce', authorizationCode: 'code' })
  );
});

test.each([
  ['ERR_REQUEST_CANCELED', 'cancelled'],
  ['ERR_REQUEST_FAILED', 'unavailable'],
])('reports %s as %s', async (code, expectedError) => {
  jest
    .mocked(signInAsync)
    .mockRejectedValue(Object.assign(new Error(), { code }));

  expect(await requestCredential()).toEqual(err(expectedError));
});
