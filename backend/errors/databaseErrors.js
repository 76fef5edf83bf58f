const SOCKET_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
]);
// SQLSTATE classes: connection exception, insufficient resources, server shutdown or start-up.
const UNAVAILABLE_SQLSTATE = /^(08|53|57P)/;
const AUTHORIZATION_SQLSTATE = /^28/;
const FOREIGN_KEY_VIOLATION = '23503';
const INSUFFICIENT_PRIVILEGE = '42501';
export const UNDEFINED_DATABASE = '3D000';
// pg raises these without a code.
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client has encountered a conn)/;

const CREATE_ROLE_ADVICE = [
  'On Debian or Ubuntu, give your user a role with:',
  '  sudo -u postgres createuser --createdb $USER',
  'Or set DATABASE_URL in .env to a server and login that work.',
];

export function isDatabaseUnavailable(error) {
  return (
    error.syscall === 'connect' ||
    SOCKET_ERROR_CODES.has(error.code) ||
    UNAVAILABLE_SQLSTATE.test(error.code ?? '') ||
    DRIVER_MESSAGE.test(error.message)
  );
}

/** Returns whether `error` comes from a write for a user who was deleted during the request. */
export function isDeletedUserViolation(error) {
  return error.code === FOREIGN_KEY_VIOLATION && error.constraint.endsWith('_user_id_fkey');
}

/** Returns advice for a connection or permission failure, or null for any other error. */
export function describeDatabaseFailure(error) {
  if (isDatabaseUnavailable(error)) {
    return [
      `PostgreSQL is not reachable (${error.message || error.code}).`,
      'Start it (on Debian or Ubuntu: sudo service postgresql start),',
      'or set DATABASE_URL in .env to the address of a running server.',
    ].join('\n');
  }
  if (AUTHORIZATION_SQLSTATE.test(error.code ?? '') || error.message.startsWith('SASL')) {
    return [`PostgreSQL refused the login (${error.message}).`, ...CREATE_ROLE_ADVICE].join('\n');
  }
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return [
      `The PostgreSQL role lacks a permission (${error.message}).`,
      'It must own the database, or be allowed to create it:',
      `  sudo -u postgres psql -c 'ALTER ROLE "<role>" CREATEDB'`,
    ].join('\n');
  }
  if (error.code === UNDEFINED_DATABASE) {
    return `PostgreSQL says that ${error.message}. Create it with createdb, or correct DATABASE_URL.`;
  }
  return null;
}
