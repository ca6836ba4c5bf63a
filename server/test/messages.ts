import { randomUUID } from 'node:crypto';

import type { TestUser } from './factories.ts';
import { TEST_START_TIME } from './fake-clock.ts';

export function postMessage(
  sender: TestUser,
  threadUser: { id: string },
  values: { id?: string; text?: string; photoKey?: string } = {}
) {
  return sender.client
    .post(`/threads/${threadUser.id}/messages`)
    .send({ id: randomUUID(), text: 'Hello', ...values });
}

export function markThreadRead(
  reader: TestUser,
  threadUser: { id: string },
  until = TEST_START_TIME
) {
  return reader.client.post(`/threads/${threadUser.id}/read`).send({ until });
}
