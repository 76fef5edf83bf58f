import {
  getCurrentPeriod,
  getCurrentSlot,
  getGraceSecondsLeft,
  getPoiSecondsLeft,
  isClockRunning,
  POI_SECONDS,
} from '../../../domain/timer/round.js';
import { useRoundValue } from '../../../hooks/practice/useRound';
import ControlButton from './ControlButton';

const HOLD_CONTROL = { action: 'hold', variant: 'secondary', icon: 'mic', label: 'Keep going' };
const START_POI_CONTROL = {
  action: 'startPoi',
  variant: 'outline',
  icon: 'hand-right-outline',
  label: `Time a POI (${POI_SECONDS} s)`,
  shortLabel: 'POI',
};

function isInGracePeriod(round, now) {
  return getGraceSecondsLeft(round, now) !== null;
}

/** Holds the slot during the grace period, and otherwise runs the point-of-information clock. */
export default function PeriodButton({ round, ...props }) {
  const canHold = useRoundValue(isInGracePeriod);
  const poiSecondsLeft = useRoundValue(getPoiSecondsLeft);
  const canStartPoi = useRoundValue(getCurrentPeriod) === 'poisOpen' && isClockRunning(round);

  if (canHold) return <ControlButton {...HOLD_CONTROL} {...props} />;
  if (poiSecondsLeft !== null) {
    return (
      <ControlButton
        action="stopPoi"
        variant="secondary"
        icon="stop-circle"
        label={`POI: ${poiSecondsLeft} s left`}
        shortLabel={`${poiSecondsLeft} s`}
        {...props}
      />
    );
  }
  // A dense button shares a row with Pause and Next, which would move if it were removed.
  if (!getCurrentSlot(round).allowsPois && !props.isDense) return null;
  return <ControlButton {...START_POI_CONTROL} disabled={!canStartPoi} {...props} />;
}
