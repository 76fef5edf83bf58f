import { formatCount } from './display.js';
import { FORMAT_LABELS } from './facets.js';

/** Returns, for example, "14 new BP motions from 2 tournaments". Mixed formats go unnamed. */
export function describeDigest({ formats, motionCount, tournamentCount }) {
  const hasOneFormat = formats.length === 1 && formats[0] !== 'Other';
  const noun = hasOneFormat ? `new ${FORMAT_LABELS[formats[0]]} motion` : 'new motion';
  return `${formatCount(motionCount, noun)} from ${formatCount(tournamentCount, 'tournament')}`;
}
