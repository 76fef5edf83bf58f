import { OperatorError } from '../errors/operatorError.js';

/**
 * Without "--", npm consumes options and passes them on only as npm_config_* variables, so that
 * `npm run admin remove-source A --dry-run` would remove the source.
 */
export function rejectOptionsConsumedByNpm(command) {
  const consumedOption = command.options.find(
    (option) => process.env[`npm_config_${option.name().replaceAll('-', '_')}`],
  );
  if (consumedOption) {
    throw new OperatorError(
      `npm consumed the option ${consumedOption.long}, so nothing was done. ` +
        'Put "--" before the arguments: npm run import -- ... or npm run admin -- ...',
    );
  }
}
