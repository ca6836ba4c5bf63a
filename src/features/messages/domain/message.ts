import { isSameDay } from 'date-fns';

import type { Schemas } from '@/core/api/types';

export type Message = Schemas['Message'];

export type MessageContent = Pick<Message, 'text' | 'photo'>;

/** The viewer's role in the thread of the user `userId`. */
export interface ThreadSide {
  readonly userId: string;
  readonly isTeam: boolean;
}

export interface ThreadRow {
  readonly message: Message;
  readonly isOutgoing: boolean;
  /** The server has not acknowledged it. */
  readonly isUnsent: boolean;
  readonly startsDay: boolean;
}

/** The other side's messages that have not been read, in the given order. */
export function getUnreadMessages(
  messages: readonly Message[],
  { isTeam }: ThreadSide
): Message[] {
  return messages.filter(
    ({ isFromTeam, readAt }) => isFromTeam !== isTeam && readAt === null
  );
}

/**
 * Both lists and the result are newest first. A message in both lists, whose
 * response was lost, appears once, as sent.
 */
export function createThreadRows(
  sentMessages: readonly Message[],
  unsentMessages: readonly Message[],
  { userId, isTeam }: ThreadSide
): ThreadRow[] {
  const sentIds = new Set(sentMessages.map(({ id }) => id));
  const messages = [
    ...unsentMessages.filter(
      (message) => message.userId === userId && !sentIds.has(message.id)
    ),
    ...sentMessages,
  ];
  return messages.map((message, index) => {
    const previous = messages[index + 1];
    return {
      message,
      isOutgoing: message.isFromTeam === isTeam,
      isUnsent: !sentIds.has(message.id),
      startsDay: !previous || !isSameDay(previous.createdAt, message.createdAt),
    };
  });
}
