import { OperatorError } from '../errors/operatorError.js';
import { findUserByEmail, setModerator } from '../models/accounts/users.js';
import { createCommandAction } from './commandAction.js';

async function updateModeratorRole({ pool }, email, { revoke }) {
  const user = await findUserByEmail(pool, email);
  if (!user) throw new OperatorError(`No account has the email address ${JSON.stringify(email)}.`);
  await setModerator(pool, user.id, !revoke);
  console.log(`${user.email} is ${revoke ? 'no longer' : 'now'} a moderator.`);
}

export function registerAccountCommands(adminCommand) {
  adminCommand
    .command('moderator <email>')
    .description('make an existing account a moderator')
    .option('--revoke', 'remove the role instead')
    .action(createCommandAction(updateModeratorRole));
}
