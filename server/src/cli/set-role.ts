import { z } from 'zod';

import { roleEnum } from '../db/schema/users.ts';
import { setRole } from '../modules/accounts/set-role.ts';
import { OperatorError } from '../operator-error.ts';
import { runDatabaseCommand } from './run-command.ts';

const argumentsSchema = z.tuple([z.enum(roleEnum.enumValues), z.string()]);

await runDatabaseCommand(async (database) => {
  const commandArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!commandArguments.success) {
    throw new OperatorError(
      'Usage: npm run <grant-moderator|revoke-moderator> -- EMAIL'
    );
  }
  const [role, email] = commandArguments.data;
  await setRole(database, email, role);
  console.log(`${email} has the role ${role}.`);
});
