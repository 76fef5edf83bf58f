/** A failure that the operator can fix. Commands print its message without a stack trace. */
export class OperatorError extends Error {
  name = 'OperatorError';
}
