import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { messages, messageThreads } from '../../db/schema/messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recordModeration } from '../moderation/log.ts';
import { attachPhoto } from '../photos/attachment.ts';
import type { Participant } from './access.ts';
import { messageErrors } from './errors.ts';
import { getThreadAudience, messageNewEvent } from './events.ts';
import { selectMessages } from './queries.ts';
import type { Message, MessageInput } from './schemas.ts';
import { getThread } from './threads.ts';

/** @returns False when a message with `input.id` already exists. */
export async function insertMessage(
  transaction: Database,
  { userId, viewerId, isTeam }: Participant,
  input: MessageInput,
  createdAt: Date
): Promise<boolean> {
  const [message] = await transaction
    .insert(messages)
    .values({
      ...input,
      userId,
      senderId: viewerId,
      isFromTeam: isTeam,
      createdAt,
    })
    .onConflictDoNothing()
    .returning();
  if (!message) return false;

  await transaction
    .insert(messageThreads)
    .values({ userId, lastMessageAt: createdAt })
    .onConflictDoUpdate({
      target: messageThreads.userId,
      set: {
        lastMessageAt: sql`greatest(${messageThreads.lastMessageAt}, excluded.last_message_at)`,
      },
    });
  if (input.photoKey) {
    await attachPhoto(transaction, {
      storageKey: input.photoKey,
      uploaderId: viewerId,
      purpose: 'message',
    });
  }
  if (isTeam) {
    await recordModeration(transaction, {
      moderatorId: viewerId,
      action: 'send_reply',
      targetId: message.id,
      targetUserId: userId,
      createdAt,
    });
  }
  return true;
}

/** A retry with the same `input.id` returns the first result. */
export async function sendMessage(
  { database, clock, realtime }: Dependencies,
  sender: Participant,
  input: MessageInput
): Promise<Message> {
  const { user } = await getThread(database, sender);
  const isNew = await database.transaction((transaction) =>
    insertMessage(transaction, sender, input, clock.now())
  );

  const isSentMessage = and(
    eq(messages.id, input.id),
    eq(messages.userId, user.id),
    eq(messages.senderId, sender.viewerId)
  );
  const [message] = await selectMessages(database, isSentMessage, 1);
  if (!message) {
    throw messageErrors.create(
      'message_id_taken',
      `id ${input.id} belongs to another message`
    );
  }
  if (isNew) {
    const audience = await getThreadAudience(database, user.id);
    realtime.emit(messageNewEvent, message, audience);
  }
  return message;
}
