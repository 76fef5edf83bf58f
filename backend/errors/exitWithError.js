import { describeDatabaseFailure } from './databaseErrors.js';
import { OperatorError } from './operatorError.js';

/** Ends a command with status 1. Only an unexpected error prints its stack trace. */
export function exitWithError(error) {
  const message = error instanceof OperatorError ? error.message : describeDatabaseFailure(error);
  console.error(message ?? error);
  process.exit(1);
}
