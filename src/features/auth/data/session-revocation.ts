import { without } from 'es-toolkit';
import { z } from 'zod';

import { createApiClient } from '@/core/api/api-client';
import { ApiError } from '@/core/api/api-error';
import type { SecureStorage } from '@/core/services/storage';

const QUEUE_KEY = 'revocation-queue';
const QUEUE_VERSION = 1;

const queueSchema = z.object({
  version: z.literal(QUEUE_VERSION),
  tokens: z.array(z.string()),
});

async function loadTokens(storage: SecureStorage): Promise<string[]> {
  const json = await storage.getItem(QUEUE_KEY);
  return json === null ? [] : queueSchema.parse(JSON.parse(json)).tokens;
}

function saveTokens(storage: SecureStorage, tokens: string[]): Promise<void> {
  return storage.setItem(
    QUEUE_KEY,
    JSON.stringify({ version: QUEUE_VERSION, tokens })
  );
}

export async function enqueueRevocation(
  storage: SecureStorage,
  token: string
): Promise<void> {
  await saveTokens(storage, [...(await loadTokens(storage)), token]);
}

/**
 * Ends each queued session on the server, which also unregisters its device
 * token. A token stays queued after a transient error.
 */
export async function revokeQueuedSessions(
  storage: SecureStorage,
  apiUrl: string
): Promise<void> {
  for (const token of await loadTokens(storage)) {
    try {
      await createApiClient({ apiUrl, token }).call('endSession', {});
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.isTransient) return;
    }
    await saveTokens(storage, without(await loadTokens(storage), token));
  }
}
