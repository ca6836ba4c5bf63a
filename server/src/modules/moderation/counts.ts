import { and, countDistinct, eq, lte, ne } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/results.ts';
import { giveaways } from '../../db/schema/giveaways.ts';
import { messages } from '../../db/schema/messages.ts';
import { reports } from '../../db/schema/reports.ts';
import { isUnreadBy } from '../messages/unread.ts';
import { countQueuedProposals } from '../proposals/queue.ts';
import type { ModerationCounts } from './schemas.ts';

/** The inbox leaves out the moderator's own thread. */
async function countUnreadThreads(
  database: Database,
  moderatorId: string
): Promise<number> {
  const rows = await database
    .select({ threadCount: countDistinct(messages.userId) })
    .from(messages)
    .where(
      and(
        isUnreadBy({ userId: messages.userId, isTeam: true }),
        ne(messages.userId, moderatorId)
      )
    );
  return getOnlyRow(rows).threadCount;
}

export async function getModerationCounts(
  database: Database,
  moderatorId: string,
  now: Date
): Promise<ModerationCounts> {
  return {
    unreadThreadCount: await countUnreadThreads(database, moderatorId),
    queuedProposalCount: await countQueuedProposals(database),
    openReportCount: await database.$count(reports, eq(reports.status, 'open')),
    awaitingDrawCount: await database.$count(
      giveaways,
      and(eq(giveaways.status, 'open'), lte(giveaways.endsAt, now))
    ),
  };
}
