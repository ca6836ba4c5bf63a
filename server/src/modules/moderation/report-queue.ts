import { and, eq, getTableColumns, ne, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/client.ts';
import { reports } from '../../db/schema/reports.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/errors.ts';
import {
  createPage,
  getCreationCursor,
  isAfterCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { createSightingLookup } from '../sightings/lookup.ts';
import { recordModeration } from './log.ts';
import { moderatedUserColumns } from './moderated-user.ts';
import type { Report } from './schemas.ts';

const reporters = alias(users, 'reporters');

export async function listOpenReports(
  database: Database,
  { cursor, limit }: PageQuery
): Promise<Page<Report>> {
  const rows = await database
    .select({
      ...getTableColumns(reports),
      user: moderatedUserColumns,
      reporterHandle: reporters.handle,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.userId))
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .where(
      and(
        eq(reports.status, 'open'),
        isAfterCursor(
          cursor,
          { time: reports.createdAt, id: reports.id },
          'asc'
        )
      )
    )
    .orderBy(reports.createdAt, reports.id)
    .limit(limit + 1);

  const findSighting = await createSightingLookup(
    database,
    rows.map((report) => report.sightingId),
    ne(sightings.status, 'deleted')
  );
  return createPage(
    rows.map((row) => ({ ...row, sighting: findSighting(row.sightingId) })),
    limit,
    getCreationCursor
  );
}

/** @returns The reports that were open. */
export function resolveReports(
  transaction: Database,
  condition: SQL | undefined
): Promise<{ readonly userId: string }[]> {
  return transaction
    .update(reports)
    .set({ status: 'resolved' })
    .where(and(eq(reports.status, 'open'), condition))
    .returning({ userId: reports.userId });
}

export async function dismissReport(
  { database, clock }: Dependencies,
  moderatorId: string,
  id: string
): Promise<void> {
  if (!(await database.$count(reports, eq(reports.id, id)))) {
    throw createNotFoundError('report', id);
  }
  await database.transaction(async (transaction) => {
    const [report] = await resolveReports(transaction, eq(reports.id, id));
    if (!report) return;
    await recordModeration(transaction, {
      moderatorId,
      action: 'dismiss_report',
      targetId: id,
      targetUserId: report.userId,
      createdAt: clock.now(),
    });
  });
}
