import { eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { users } from '../../db/schema/users.ts';

/** Makes other transactions that lock the user wait until this one ends. */
export async function lockUser(
  transaction: Database,
  userId: string
): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
}
