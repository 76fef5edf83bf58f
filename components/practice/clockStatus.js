import { getRoundState } from '../../domain/timer/round.js';

const PERIOD_STATUSES = {
  prep: { label: 'Preparing', icon: 'create', tone: 'accent' },
  protectedStart: { label: 'Protected time · no POIs', icon: 'shield', tone: 'accent' },
  poisOpen: { label: 'POIs open', icon: 'hand-right', tone: 'teal' },
  protectedEnd: { label: 'Protected time · no POIs', icon: 'shield', tone: 'gold' },
  noPois: { label: 'No POIs in this speech', icon: 'mic', tone: 'accent' },
  warning: { label: 'Nearly time', icon: 'hourglass', tone: 'gold' },
  overtime: { label: 'Overtime', icon: 'alert-circle', tone: 'danger' },
};

const STOPPED_STATUSES = {
  Ready: { label: 'Ready to start', icon: 'play-circle', tone: 'neutral' },
  Paused: { label: 'Paused', icon: 'pause-circle', tone: 'neutral' },
};

/** Returns the { label, icon, tone } that describes the clock. A visible `cue` supplies the label. */
export function getClockStatus(round, period, cue) {
  const stoppedStatus = STOPPED_STATUSES[getRoundState(round)];
  if (stoppedStatus) return stoppedStatus;
  const status = PERIOD_STATUSES[period];
  return cue ? { ...status, label: cue.message, icon: 'notifications' } : status;
}
