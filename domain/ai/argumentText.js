import { formatMotionForCopy } from '../motionText.js';
import { SIDE_LABELS } from './options.js';

export const ARGUMENT_PART_LABELS = { mechanism: 'Why it is true', impact: 'Why it matters' };
export const AI_CAUTION = 'AI writes these arguments. Check facts before you use them.';

function formatArgument(argument, index) {
  const parts = Object.entries(ARGUMENT_PART_LABELS).map(
    ([part, label]) => `${label}: ${argument[part]}`,
  );
  return [`${index + 1}. ${argument.title}`, ...parts].join('\n');
}

/** Returns what Copy all puts on the clipboard. */
export function formatArgumentsForCopy(motion, argumentSets) {
  const sections = argumentSets.flatMap((set) => [
    `${SIDE_LABELS[set.side].toUpperCase()}\nBurden: ${set.burden}`,
    ...set.arguments.map(formatArgument),
  ]);
  return [formatMotionForCopy(motion), ...sections, AI_CAUTION].join('\n\n');
}
