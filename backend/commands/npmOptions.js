import { OperatorError } from '../errors/operatorError.js';

// npm accepts any option, so "--dryrun" reaches no parser that would refuse it.
function isConsumedByNpm(option) {
  const words = option.name().split('-');
  return [words.join('_'), words.join('')].some((name) => process.env[`npm_config_${name}`]);
}

/**
 * Without "--", npm consumes options and passes them on only as npm_config_* variables, so that
 * `npm run admin remove-source A --dry-run` would remove the source.
 */
export function rejectOptionsConsumedByNpm(command) {
  const consumedOption = command.options.find(isConsumedByNpm);
  if (consumedOption) {
    throw new OperatorError(
      `npm consumed the option ${consumedOption.long}, so nothing was done. ` +
        'Put "--" before the arguments: npm run import -- ... or npm run admin -- ...',
    );
  }
}
