import { randomUUID } from 'node:crypto';

import type { Input } from '@/core/api/types';

import type { Account } from './accounts';

/** Posts a message to the team, in the account's own thread. */
export async function sendMessage(
  { api, id }: Account,
  content: Omit<Input<'sendMessage'>['body'], 'id'>
): Promise<void> {
  await api.post(`/threads/${id}/messages`, { id: randomUUID(), ...content });
}
