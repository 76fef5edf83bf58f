import { once } from 'node:events';
import { createServer } from 'node:http';
import { OperatorError } from './errors/operatorError.js';
import { createMessageClasses } from './messageClasses.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the 60 s idle timeout of common proxies, which otherwise reuse a closed socket.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function closeServer(server) {
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Listens on `port`. `close` lets running requests finish, for at most SHUTDOWN_TIMEOUT_MS. */
export async function startHttpServer(app, { port, host, portSetting = 'PORT' }) {
  const options = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, ...createMessageClasses(app) };
  const server = createServer(options, app);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the other program, or set ${portSetting}.`
        : `Cannot listen on ${portSetting}=${port}: ${error.message}`,
    );
  }
  return { port: server.address().port, close: () => closeServer(server) };
}
