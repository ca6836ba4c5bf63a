import { and, eq, isNull, lte, type SQL, sql } from 'drizzle-orm';

import { messages } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { UserIdOperand } from '../follows/user-visibility.ts';
import type { Participant } from './access.ts';
import { getThreadAudience, messageReadEvent } from './events.ts';

/** The condition that one side of a thread has yet to read a message. */
export function isUnreadBy(side: {
  readonly userId: UserIdOperand;
  readonly isTeam: boolean;
}): SQL {
  return sql`${eq(messages.userId, side.userId)}
    and ${eq(messages.isFromTeam, !side.isTeam)}
    and ${isNull(messages.readAt)}`;
}

/** @param until - A later message, which the reader has not seen, stays unread. */
export async function markMessagesRead(
  { database, clock, realtime }: Dependencies,
  reader: Participant,
  until: Date
): Promise<void> {
  const { userId } = reader;
  const markedRows = await database
    .update(messages)
    .set({ readAt: clock.now() })
    .where(and(isUnreadBy(reader), lte(messages.createdAt, until)))
    .returning({ id: messages.id });
  if (markedRows.length === 0) return;
  const audience = await getThreadAudience(database, userId);
  realtime.emit(messageReadEvent, { userId }, audience);
}
