import { createHash } from 'node:crypto';
import { createServer } from 'node:http';

import express from 'express';
import {
  exportJWK,
  generateKeyPair,
  type JWTPayload,
  jwtVerify,
  SignJWT,
} from 'jose';
import { afterAll, beforeEach } from 'vitest';

import { listenOnLoopback } from '../dev/listen.ts';
import { createAppleProvider } from '../src/gateways/identity/apple.ts';
import { createGoogleProvider } from '../src/gateways/identity/google.ts';

const APPLE_ISSUER = 'https://appleid.apple.com';
const CLIENT_ID = 'rollby-client';
const NONCE = 'raw-nonce';

/**
 * Runs a stand-in for Apple's and Google's endpoints, and returns the real
 * providers pointed at it. It accepts the authorization code `code:<sub>`.
 */
export async function startIdentityServer() {
  const signingKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256');
  const state = { isUnavailable: false, revokedTokens: new Array<string>() };

  function signIdToken(claims: JWTPayload, key = signingKeys.privateKey) {
    const exp = Math.floor(Date.now() / 1000) + 600;
    return new SignJWT({ aud: CLIENT_ID, sub: 'subject-1', exp, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
      .sign(key);
  }

  const app = express()
    .use((_request, response, next) =>
      state.isUnavailable ? response.sendStatus(503) : next()
    )
    .get('/auth/keys', async (_request, response) => {
      const key = await exportJWK(signingKeys.publicKey);
      response.json({ keys: [{ ...key, kid: 'key-1' }] });
    })
    .use(express.urlencoded(), async (request, _response, next) => {
      await jwtVerify(request.body.client_secret, clientKeys.publicKey, {
        issuer: 'TEAM',
        subject: request.body.client_id,
        audience: APPLE_ISSUER,
      });
      next();
    })
    .post('/auth/token', async (request, response) => {
      const sub = request.body.code.split('code:')[1];
      if (!sub) return response.status(400).json({ error: 'invalid_grant' });
      response.json({
        id_token: await signIdToken({ sub }),
        refresh_token: `refresh:${sub}`,
      });
    })
    .post('/auth/revoke', (request, response) => {
      state.revokedTokens.push(request.body.token);
      response.end();
    });
  const httpServer = createServer(app);
  const origin = `http://${await listenOnLoopback(httpServer)}`;

  beforeEach(
    () => void Object.assign(state, { isUnavailable: false, revokedTokens: [] })
  );
  afterAll(() => void httpServer.close());

  const appleClient = {
    clientId: CLIENT_ID,
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: clientKeys.privateKey,
  };
  return {
    state,
    createProviders: () => [
      createAppleProvider(appleClient, origin),
      createGoogleProvider([CLIENT_ID], new URL('/auth/keys', origin)),
    ],
    createGoogleCredential: async (
      claims: JWTPayload = {},
      key = signingKeys.privateKey
    ) => ({
      provider: 'google',
      idToken: await signIdToken(
        { iss: 'https://accounts.google.com', ...claims },
        key
      ),
    }),
    createAppleCredential: async (claims: JWTPayload = {}) => ({
      provider: 'apple',
      nonce: NONCE,
      authorizationCode: 'code:subject-1',
      idToken: await signIdToken({
        iss: APPLE_ISSUER,
        nonce: createHash('sha256').update(NONCE).digest('hex'),
        ...claims,
      }),
    }),
  };
}
