import { range } from 'es-toolkit';
import { generateKeyPair } from 'jose';
import { describe, expect, test } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { startIdentityServer } from '../../../test/identity-server.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { users } from '../../db/schema/users.ts';
import { createLogger } from '../../logger.ts';

const {
  state,
  createProviders,
  createAppleCredential,
  createGoogleCredential,
} = await startIdentityServer();
const server = useTestServer({
  identityProviders: createProviders(),
  logger: createLogger('silent'),
});

function signIn(credential) {
  return server.guest.post('/auth/social').send(credential);
}

async function isLinkedByEmail(credential, email) {
  const user = await createUser(server, { email });
  const { body } = await signIn(credential).expect(200);
  return body.user.id === user.id;
}

test('GET /auth/providers lists the configured providers', async () => {
  const { body } = await server.guest.get('/auth/providers');
  expect(body.providers).toEqual(['apple', 'google']);
});

test('a subject keeps its account when its email changes', async () => {
  const [first, second] = [
    await signIn(
      await createGoogleCredential({
        email: 'a@gmail.com',
        email_verified: true,
      })
    ),
    await signIn(
      await createGoogleCredential({
        email: 'b@gmail.com',
        email_verified: true,
      })
    ),
  ];
  expect(second.body.user.id).toBe(first.body.user.id);
});

test('racing first sign-ins create one account', async () => {
  const credential = await createGoogleCredential();
  await Promise.all(range(5).map(() => signIn(credential)));
  expect(await server.database.$count(users)).toBe(1);
});

test('the same subject at two providers is two accounts', async () => {
  await signIn(await createGoogleCredential());
  await signIn(await createAppleCredential());
  expect(await server.database.$count(users)).toBe(2);
});

describe('Google', () => {
  test.each(['https://accounts.google.com', 'accounts.google.com'])(
    'accepts the issuer %s',
    async (iss) => {
      expect((await signIn(await createGoogleCredential({ iss }))).status).toBe(
        200
      );
    }
  );

  test.each([
    ['another issuer', { iss: 'https://example.com' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_name, claims) => {
    const { body } = await signIn(await createGoogleCredential(claims));
    expect(body.code).toBe('credential_rejected');
  });

  test('refuses a token signed with another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    const { body } = await signIn(await createGoogleCredential({}, privateKey));
    expect(body.code).toBe('credential_rejected');
  });

  test('refuses text that is not a token', async () => {
    const { body } = await signIn({ provider: 'google', idToken: 'a.b.c' });
    expect(body.code).toBe('credential_rejected');
  });

  test.each([
    [true, { email: 'Casey@gmail.com', email_verified: true }],
    [
      true,
      { email: 'casey@example.com', email_verified: true, hd: 'example.com' },
    ],
    [false, { email: 'casey@example.com', email_verified: true }],
    [false, { email: 'casey@gmail.com', email_verified: false }],
  ])('linking by email is %s for %j', async (expected, claims) => {
    const credential = await createGoogleCredential(claims);
    expect(await isLinkedByEmail(credential, claims.email.toLowerCase())).toBe(
      expected
    );
  });

  test('a key set outage is not mistaken for an invalid token', async () => {
    const [, google] = createProviders();
    state.isUnavailable = true;
    await expect(google.verify(await createGoogleCredential())).rejects.toThrow(
      'Expected 200 OK'
    );
  });
});

describe('Apple', () => {
  test.each([
    [true, true],
    [true, 'true'],
    [false, 'false'],
  ])(
    'linking by email is %s when email_verified is %j',
    async (expected, isVerified) => {
      const email = 'casey@example.com';
      const credential = await createAppleCredential({
        email,
        email_verified: isVerified,
      });
      expect(await isLinkedByEmail(credential, email)).toBe(expected);
    }
  );

  test.each([
    ['another nonce', { nonce: 'another-nonce' }],
    ['no nonce', { nonce: undefined }],
    ['no authorization code', { authorizationCode: undefined }],
    ['a used authorization code', { authorizationCode: 'used' }],
    [
      "another subject's authorization code",
      { authorizationCode: 'code:subject-2' },
    ],
  ])('refuses a credential with %s', async (_name, values) => {
    const { body } = await signIn({
      ...(await createAppleCredential()),
      ...values,
    });
    expect(body.code).toBe('credential_rejected');
  });

  test('answers 503 during an outage', async () => {
    state.isUnavailable = true;
    expect((await signIn(await createAppleCredential())).status).toBe(503);
  });
});
