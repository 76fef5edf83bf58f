import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const PASSWORD_FILE = new URL('../.test-password', import.meta.url);

export const TEST_LOGINS = {
  free: 'free@crossbench.test',
  subscriber: 'subscriber@crossbench.test',
  moderator: 'moderator@crossbench.test',
};

/** Returns this checkout's password for the test logins, generating it on first use. */
export function loadTestPassword() {
  if (!existsSync(PASSWORD_FILE)) {
    writeFileSync(PASSWORD_FILE, randomBytes(6).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(PASSWORD_FILE, 'utf8').trim();
}
