import { createApiClient } from '@/core/api/api-client';
import { createFakeApi, throwApiError } from '@/test/fake-api';
import { createFakeSecureStorage } from '@/test/fake-services/storage';

import { enqueueRevocation, revokeQueuedSessions } from './session-revocation';

const API_URL = 'https://api.example.com';

/** Processes a queue of one token twice, and returns each request's token. */
async function processQueueTwice(endSession) {
  const createClient = jest.mocked(createApiClient).mockClear();
  createClient.mockReturnValue(createFakeApi({ endSession }));
  const storage = createFakeSecureStorage();
  await enqueueRevocation(storage, 'old-token');
  await revokeQueuedSessions(storage, API_URL);
  await revokeQueuedSessions(storage, API_URL);
  return createClient.mock.calls.map(([{ token }]) => token);
}

test('revokes a token once', async () => {
  expect(await processQueueTwice(() => undefined)).toEqual(['old-token']);
});

test('drops a token whose session has already ended', async () => {
  expect(
    await processQueueTwice(() => throwApiError(401, 'unauthenticated'))
  ).toEqual(['old-token']);
});

test('retries a token after a network error', async () => {
  expect(
    await processQueueTwice(() => throwApiError(null, 'network_error'))
  ).toEqual(['old-token', 'old-token']);
});
