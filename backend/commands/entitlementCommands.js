import { InvalidArgumentError } from 'commander';
import { OperatorError } from '../errors/operatorError.js';
import { findUserByEmail } from '../models/accounts/users.js';
import { endGrant, findEntitlement, grantAccess } from '../models/entitlement/entitlements.js';
import { createCommandAction } from './commandAction.js';

const MAX_GRANT_DAYS = 36_500;

function parseDays(text) {
  if (!/^\d+$/.test(text) || Number(text) > MAX_GRANT_DAYS) {
    throw new InvalidArgumentError(`days must be an integer from 0 to ${MAX_GRANT_DAYS}.`);
  }
  return Number(text);
}

async function runGrant({ pool }, email, days) {
  const user = await findUserByEmail(pool, email);
  if (!user) throw new OperatorError(`No account has the email ${email}.`);
  if (days > 0) {
    const expiresAt = await grantAccess(pool, user.id, days);
    console.log(`${user.email} has access until ${expiresAt.toISOString()}.`);
    return;
  }
  await endGrant(pool, user.id);
  console.log(`${user.email} has no granted access.`);
  const { entitlement, source } = await findEntitlement(pool, user.id);
  if (entitlement === 'Active') console.log(`Their ${source} subscription is still active.`);
}

export function registerEntitlementCommands(adminCommand) {
  adminCommand
    .command('grant')
    .description('give an account the paid features without a store')
    .argument('<email>', "the account's email address")
    .argument('<days>', 'days of access from now; 0 ends the grant', parseDays)
    .action(createCommandAction(runGrant));
}
