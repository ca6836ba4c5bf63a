import type { Schemas } from '@/core/api/types';

import { createCurrentUser } from './users';

/** An unread reply from the team, in the default test user's thread. */
export function createMessage(
  values: Partial<Schemas['Message']> = {}
): Schemas['Message'] {
  return {
    id: '00000000-0000-4000-8000-0000000000b1',
    userId: createCurrentUser().id,
    isFromTeam: true,
    text: 'How can we help?',
    photo: null,
    readAt: null,
    createdAt: '2027-01-10T12:00:00.000Z',
    ...values,
  };
}
