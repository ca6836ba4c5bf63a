import type { Database } from '../../db/client.ts';
import { moderationLog } from '../../db/schema/moderation-log.ts';

/** Records who did what. Call it in the transaction that makes the change. */
export async function recordModeration(
  transaction: Database,
  entry: typeof moderationLog.$inferInsert & { readonly moderatorId: string }
): Promise<void> {
  await transaction.insert(moderationLog).values(entry);
}
