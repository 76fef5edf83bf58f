import { getCurrentPeriod, getRoundState } from '../../domain/timer/round.js';
import { useRoundValue } from './useRound';
import useVisibleCue from './useVisibleCue';

const PERIOD_STATUSES = {
  prep: { label: 'Preparing', icon: 'create', tone: 'accent' },
  protectedStart: { label: 'Protected · no POIs', icon: 'shield', tone: 'accent' },
  poisOpen: { label: 'POIs open', icon: 'hand-right', tone: 'teal' },
  protectedEnd: { label: 'Protected · no POIs', icon: 'shield', tone: 'gold' },
  noPois: { label: 'No POIs', icon: 'mic', tone: 'accent' },
  warning: { label: 'Nearly time', icon: 'hourglass', tone: 'gold' },
  overtime: { label: 'Overtime', icon: 'alert-circle', tone: 'danger' },
};

const STOPPED_STATUSES = {
  Ready: { label: 'Ready to start', icon: 'play-circle', tone: 'neutral' },
  Paused: { label: 'Paused', icon: 'pause-circle', tone: 'neutral' },
};

/** Returns the { label, icon, tone } that describes the clock, and the `cue` to flash, if any. */
export default function useClockStatus(round) {
  const cue = useVisibleCue(round);
  const periodStatus = PERIOD_STATUSES[useRoundValue(getCurrentPeriod)];
  const stoppedStatus = STOPPED_STATUSES[getRoundState(round)];
  if (stoppedStatus) return stoppedStatus;
  return cue ? { ...periodStatus, label: cue.message, icon: 'notifications', cue } : periodStatus;
}
