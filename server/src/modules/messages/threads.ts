import { and, desc, eq, isNotNull, ne, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { messages, messageThreads } from '../../db/schema/messages.ts';
import { users } from '../../db/schema/users.ts';
import { createNotFoundError } from '../../http/errors.ts';
import {
  createPage,
  isAfterCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { userSummaryColumns } from '../profiles/user-summary.ts';
import type { Participant } from './access.ts';
import type { InboxThread, Thread } from './schemas.ts';
import { isUnreadBy } from './unread.ts';

const threadUserColumns = {
  user: userSummaryColumns,
  isSuspended: sql<boolean>`${isNotNull(users.suspendedAt)}`,
};

/** Every user has a thread, even before its first message. */
export async function getThread(
  database: Database,
  participant: Participant
): Promise<Thread> {
  const { userId } = participant;
  const [thread] = await database
    .select({
      ...threadUserColumns,
      unreadCount: database.$count(messages, isUnreadBy(participant)),
    })
    .from(users)
    .where(eq(users.id, userId));
  if (thread) return thread;
  throw createNotFoundError('user', userId);
}

/** Omits the moderator's own thread, in which they are not the team. */
export async function listInboxThreads(
  database: Database,
  moderatorId: string,
  { cursor, limit }: PageQuery
): Promise<Page<InboxThread>> {
  const { userId, lastMessageAt } = messageThreads;
  const lastMessage = database
    .select()
    .from(messages)
    .where(eq(messages.userId, userId))
    .orderBy(desc(messages.createdAt), desc(messages.id))
    .limit(1)
    .as('last_message');
  const rows = await database
    .select({
      ...threadUserColumns,
      unreadCount: database.$count(
        messages,
        isUnreadBy({ userId, isTeam: true })
      ),
      lastMessage: {
        text: lastMessage.text,
        isFromTeam: lastMessage.isFromTeam,
        createdAt: lastMessageAt,
      },
    })
    .from(messageThreads)
    .innerJoin(users, eq(users.id, userId))
    .crossJoinLateral(lastMessage)
    .where(
      and(
        ne(userId, moderatorId),
        isAfterCursor(cursor, { time: lastMessageAt, id: userId })
      )
    )
    .orderBy(desc(lastMessageAt), desc(userId))
    .limit(limit + 1);
  return createPage(rows, limit, (row) => ({
    time: row.lastMessage.createdAt,
    id: row.user.id,
  }));
}
