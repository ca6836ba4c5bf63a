import { z } from 'zod';

import type { SecureStorage } from '../services/storage';
import type { Session } from './session-context';

const SESSION_KEY = 'session';

const sessionSchema = z.object({ token: z.string(), userId: z.string() });

export async function loadSession(
  storage: SecureStorage
): Promise<Session | null> {
  const json = await storage.getItem(SESSION_KEY);
  return json === null ? null : sessionSchema.parse(JSON.parse(json));
}

export function saveSession(
  storage: SecureStorage,
  session: Session | null
): Promise<void> {
  return session
    ? storage.setItem(SESSION_KEY, JSON.stringify(session))
    : storage.removeItem(SESSION_KEY);
}
