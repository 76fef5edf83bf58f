// Runs the read job in a process that a test can kill. Arguments: database URL, trusted origin.
import pg from 'pg';
import { createGuardedHttpClient } from '../../../../backend/clients/guardedHttp.js';
import { readDueTab } from '../../../../backend/services/tabs/readDueTab.js';

const [connectionString, trustedOrigin] = process.argv.slice(2);
const isTrustedOrigin = (origin) => origin === trustedOrigin;
await readDueTab({
  pool: new pg.Pool({ connectionString, allowExitOnIdle: true }),
  clients: { guardedHttp: createGuardedHttpClient({}, { isTrustedOrigin }) },
  logger: console,
});
