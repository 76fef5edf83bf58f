import { formatDuration } from './durations.js';
import { advanceRound } from './timeline.js';

// A cue with a ringCount of 0 vibrates and shows, but makes no sound.
const CUE_TYPES = {
  poisOpen: { ringCount: 1, buildMessage: () => 'POIs now open' },
  poisClose: { ringCount: 1, buildMessage: () => 'POIs now closed' },
  warning: {
    ringCount: 1,
    buildMessage: ({ slot }) => `${formatDuration(slot.warningSeconds)} to go`,
  },
  timeUp: { ringCount: 2, buildMessage: () => "Time's up" },
  poiEnd: { ringCount: 0, buildMessage: () => 'POI time is up' },
  autoAdvance: {
    ringCount: 0,
    buildMessage: ({ nextSlot }) => (nextSlot ? 'Speech started' : 'Round finished'),
  },
};

function createCue(event) {
  const { type, time, slot, nextSlot } = event;
  const { ringCount, buildMessage } = CUE_TYPES[type];
  const slotName = (type === 'autoAdvance' && nextSlot ? nextSlot : slot).name;
  const endsRound = type === 'autoAdvance' && !nextSlot;
  return { type, time, ringCount, slotName, endsRound, message: buildMessage(event) };
}

/** Returns the cues that `round` gives, if left alone, after `startTime` and up to `endTime`. */
export function listCues(round, startTime, endTime = Infinity) {
  return advanceRound(round, endTime)
    .events.filter(({ type, time }) => time > startTime && type in CUE_TYPES)
    .map(createCue);
}

/** Returns the one cue to signal for a time range, so that a stall never ends in a burst of bells. */
export function findDueCue(round, startTime, endTime) {
  const cues = listCues(round, startTime, endTime);
  return cues.findLast(({ type }) => type !== 'poiEnd') ?? cues.at(-1);
}
