import { formatDuration } from '../../../domain/timer/durations.js';
import { getGraceSecondsLeft } from '../../../domain/timer/round.js';
import { useRoundValue } from '../../../hooks/practice/useRound';
import { Typography } from '../../ui';

function describeNextSlot(nextSlot, graceSecondsLeft) {
  if (graceSecondsLeft !== null) {
    return `${nextSlot ? `Next: ${nextSlot.name}` : 'The round ends'} in ${graceSecondsLeft}\u00a0s`;
  }
  return nextSlot ? `Next: ${nextSlot.name} · ${formatDuration(nextSlot.seconds)}` : 'Last speech';
}

export default function NextSlotLine({ nextSlot, ...textProps }) {
  const graceSecondsLeft = useRoundValue(getGraceSecondsLeft);
  return (
    <Typography
      color={graceSecondsLeft === null ? 'secondary' : 'text'}
      align="center"
      {...textProps}
    >
      {describeNextSlot(nextSlot, graceSecondsLeft)}
    </Typography>
  );
}
