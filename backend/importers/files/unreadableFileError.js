import { OperatorError } from '../../errors/operatorError.js';

/** A file that cannot be imported. The message gives the cause; the command adds the file's name. */
export class UnreadableFileError extends OperatorError {
  name = 'UnreadableFileError';
}
