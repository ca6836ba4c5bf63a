import { randomUUID } from 'node:crypto';

import type { TestUser } from './factories.ts';

export function postMessage(
  sender: TestUser,
  threadUser: { id: string },
  values: { id?: string; text?: string; photoKey?: string } = {}
) {
  return sender.client
    .post(`/threads/${threadUser.id}/messages`)
    .send({ id: randomUUID(), text: 'Hello', ...values });
}
