import { joinDetails } from '../../../domain/display.js';
import { formatDuration } from '../../../domain/timer/durations.js';
import { getGraceSecondsLeft } from '../../../domain/timer/round.js';
import { useRoundValue } from '../../../hooks/practice/useRound';
import { Typography } from '../../ui';

function describeNextSlot(nextSlot, graceSecondsLeft, isBrief) {
  if (graceSecondsLeft !== null) {
    return `${nextSlot ? `Next: ${nextSlot.name}` : 'The round ends'} in ${graceSecondsLeft}\u00a0s`;
  }
  if (!nextSlot) return 'Last speech';
  return joinDetails([`Next: ${nextSlot.name}`, !isBrief && formatDuration(nextSlot.seconds)]);
}

/** `isBrief` omits the slot's length, which would take a second line. */
export default function NextSlotLine({ nextSlot, isBrief, ...textProps }) {
  const graceSecondsLeft = useRoundValue(getGraceSecondsLeft);
  return (
    <Typography
      color={graceSecondsLeft === null ? 'secondary' : 'text'}
      align="center"
      {...textProps}
    >
      {describeNextSlot(nextSlot, graceSecondsLeft, isBrief)}
    </Typography>
  );
}
