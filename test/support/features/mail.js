import { startMailStandIn } from '../../../dev/server/standIns/mail/index.js';
import { waitUntil } from '../waitUntil.js';

export function startSilentMailStandIn() {
  return startMailStandIn({ print: () => {} });
}

/** Waits for a message to `email`, removes it from the stand-in `mail`, and returns its code. */
export async function receiveCode({ messages }, email) {
  const message = await waitUntil(() => messages.find(({ to }) => to === email));
  messages.splice(messages.indexOf(message), 1);
  return /\d{6}/.exec(message.text)[0];
}

/** Returns a well-formed code that differs from `code`. */
export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}
