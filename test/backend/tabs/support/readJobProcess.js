// Runs the queued jobs in a process that a test can kill. Arguments: database URL, trusted origin.
import { startTestServer } from '../../../support/server.js';
import { createClientTrusting } from '../../../support/tabs.js';

const [databaseUrl, trustedOrigin] = process.argv.slice(2);
const server = await startTestServer({
  environment: { DATABASE_URL: databaseUrl },
  createClients: () => ({ guardedHttp: createClientTrusting(trustedOrigin) }),
});
await server.runJobs();
await server.close();
