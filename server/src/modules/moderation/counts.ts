import { and, countDistinct, eq, isNull, lte, not } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { getOnlyRow } from '../../db/results.ts';
import { giveaways } from '../../db/schema/giveaways.ts';
import { messages } from '../../db/schema/messages.ts';
import { proposals } from '../../db/schema/proposals.ts';
import { reports } from '../../db/schema/reports.ts';
import type { ModerationCounts } from './schemas.ts';

async function countUnreadThreads(database: Database): Promise<number> {
  const rows = await database
    .select({ threadCount: countDistinct(messages.userId) })
    .from(messages)
    .where(and(not(messages.isFromTeam), isNull(messages.readAt)));
  return getOnlyRow(rows).threadCount;
}

export async function getModerationCounts(
  database: Database,
  now: Date
): Promise<ModerationCounts> {
  return {
    unreadThreadCount: await countUnreadThreads(database),
    queuedProposalCount: await database.$count(
      proposals,
      eq(proposals.status, 'queued')
    ),
    openReportCount: await database.$count(reports, eq(reports.status, 'open')),
    awaitingDrawCount: await database.$count(
      giveaways,
      and(eq(giveaways.status, 'open'), lte(giveaways.endsAt, now))
    ),
  };
}
