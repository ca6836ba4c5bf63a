import { eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { type UserRow, users } from '../../db/schema/users.ts';
import { OperatorError } from '../../operator-error.ts';

/** @throws OperatorError when no account has `email`. */
export async function setRole(
  database: Database,
  email: string,
  role: UserRow['role']
): Promise<void> {
  const { rowCount } = await database
    .update(users)
    .set({ role })
    .where(eq(users.email, email.trim().toLowerCase()));
  if (rowCount) return;
  throw new OperatorError(
    `No account has the email ${email}. Its owner must sign in once first.`
  );
}
