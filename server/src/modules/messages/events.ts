import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../db/client.ts';
import { users } from '../../db/schema/users.ts';
import type { Audience, ServerEvent } from '../../realtime/realtime.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { isProfileVisible } from '../follows/profile-visibility.ts';
import { type Message, messageSchema } from './schemas.ts';

export const messageNewEvent: ServerEvent<Message> = {
  name: 'message:new',
  schema: messageSchema,
};

/** One side has read messages in the thread of the user `userId`. */
export const messageReadEvent: ServerEvent<{ userId: string }> = {
  name: 'message:read',
  schema: z.object({ userId: z.uuid() }),
};

/** Reads the role on each call: it can change while a socket is connected. */
export async function getThreadAudience(
  database: Database,
  userId: string
): Promise<Audience> {
  const moderators = await database
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'moderator'), isProfileVisible(null)));
  const recipientIds = [userId, ...moderators.map(({ id }) => id)];
  return { rooms: recipientIds.map(getUserRoom) };
}
