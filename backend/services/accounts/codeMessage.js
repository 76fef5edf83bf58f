import { CODE_LIFETIME_MINUTES } from '../../../domain/schemas/accounts.js';

export function buildCodeMessage({ email, code, longCode, hasAccount }) {
  const instruction = hasAccount
    ? 'Enter it to choose a new password for your existing account.'
    : 'Enter it to create your account.';
  return {
    to: email,
    // The code stays out of the subject, which mail relays log and lock screens show.
    subject: 'Your Crossbench code',
    text: [
      `Your Crossbench code is ${code}.`,
      '',
      instruction,
      `It works once, within ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      '',
      'If Crossbench asks for the long code, enter this one instead:',
      longCode.match(/\d{4}/g).join(' '),
      '',
      "If you didn't ask for a code, you can ignore this email.",
    ].join('\n'),
  };
}
