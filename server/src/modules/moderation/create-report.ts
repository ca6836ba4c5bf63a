import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { reports } from '../../db/schema/reports.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { commonErrors } from '../../http/errors.ts';
import { isSightingVisible } from '../sightings/visibility.ts';
import { moderationErrors } from './errors.ts';
import type { ReportInput } from './schemas.ts';

/** A block hides a user's sightings, but the user can still be reported. */
async function findReportedUser(
  database: Database,
  reporterId: string,
  { sightingId, userId }: ReportInput
): Promise<{ readonly id: string } | undefined> {
  if (sightingId) {
    const [author] = await database
      .select({ id: sightings.userId })
      .from(sightings)
      .where(and(eq(sightings.id, sightingId), isSightingVisible(reporterId)));
    return author;
  }
  if (!userId) return undefined;
  const [user] = await database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId));
  return user;
}

/** Repeating an open report adds no second one. */
export async function createReport(
  { database, clock }: Dependencies,
  reporterId: string,
  input: ReportInput
): Promise<void> {
  const reportedUser = await findReportedUser(database, reporterId, input);
  if (!reportedUser) {
    throw commonErrors.create(
      'not_found',
      `No sighting or user has id ${input.sightingId ?? input.userId}`
    );
  }
  if (reportedUser.id === reporterId) {
    throw moderationErrors.create(
      'self_report',
      'The reporter is the reported user'
    );
  }
  await database
    .insert(reports)
    .values({
      ...input,
      reporterId,
      userId: reportedUser.id,
      createdAt: clock.now(),
    })
    .onConflictDoNothing();
}
