import { grantModerator } from '../modules/accounts/grant-moderator.ts';
import { OperatorError } from '../operator-error.ts';
import { runDatabaseCommand } from './run-command.ts';

await runDatabaseCommand(async (database) => {
  const email = process.argv[2];
  if (!email)
    throw new OperatorError('Usage: npm run grant-moderator -- EMAIL');
  await grantModerator(database, email);
  console.log(`${email} is a moderator.`);
});
