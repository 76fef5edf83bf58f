import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const UPSTREAM_SOCKET_DIRECTORY = '/tmp';

function getDefaultHost() {
  if (process.platform === 'win32') return 'localhost';
  return existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : UPSTREAM_SOCKET_DIRECTORY;
}

/**
 * Returns DATABASE_URL, or the local "crossbench" database as psql would reach it.
 * pg reads PGPORT and PGPASSWORD itself, but defaults to TCP where psql uses the socket.
 */
export function resolveDatabaseUrl(environment) {
  if (environment.DATABASE_URL) return environment.DATABASE_URL;
  const parameters = new URLSearchParams({
    host: environment.PGHOST || getDefaultHost(),
    user: environment.PGUSER || userInfo().username,
  });
  return `postgresql:///crossbench?${parameters}`;
}
