import { useRoundStore } from '../../../context/PracticeContext';
import {
  getCurrentPeriod,
  getPoiSecondsLeft,
  isClockRunning,
  POI_SECONDS,
} from '../../../domain/timer/round.js';
import { useRoundValue } from '../../../hooks/practice/useRound';
import { Button } from '../../ui';

/** Starts and stops the point-of-information clock, and shows its seconds. */
export default function PoiButton({ round }) {
  const { dispatchAction } = useRoundStore();
  const secondsLeft = useRoundValue(getPoiSecondsLeft);
  const arePoisOpen = useRoundValue(getCurrentPeriod) === 'poisOpen';
  if (secondsLeft !== null) {
    return (
      <Button
        isCompact
        variant="secondary"
        icon="stop-circle"
        label={`POI: ${secondsLeft} s left`}
        onPress={() => dispatchAction('stopPoi')}
      />
    );
  }
  return (
    <Button
      isCompact
      variant="outline"
      icon="hand-right-outline"
      label={`Time a POI (${POI_SECONDS} s)`}
      disabled={!arePoisOpen || !isClockRunning(round)}
      onPress={() => dispatchAction('startPoi')}
    />
  );
}
