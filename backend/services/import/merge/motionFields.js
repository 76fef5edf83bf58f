import { isDeepStrictEqual } from 'node:util';
import { isTabEntry } from './roundOrders.js';

// Left in some collections where an earlier export lost a character.
const REPLACEMENT_CHARACTER = '\ufffd';

function isRepairedBy(storedText, text) {
  return storedText.includes(REPLACEMENT_CHARACTER) && !text.includes(REPLACEMENT_CHARACTER);
}

function findRoundChanges(motion, entry) {
  const isBetter = entry.roundLabel !== '' && (motion.roundLabel === '' || isTabEntry(entry));
  if (!isBetter || entry.roundLabel === motion.roundLabel) return null;
  return { roundLabel: entry.roundLabel, roundOrder: entry.roundOrder };
}

function findTopicChanges(motion, { topics }) {
  return topics.length > 0 && !motion.hasSourceTopics ? { topics, hasSourceTopics: true } : null;
}

function findResultChanges(motion, entry) {
  if (!entry.record.results || (motion.results && !isTabEntry(entry))) return null;
  // The round trip drops undefined keys, as storing the results would.
  const results = JSON.parse(JSON.stringify(entry.record.results));
  return isDeepStrictEqual(results, motion.results) ? null : { results };
}

function findTextChanges(motion, { text }) {
  return isRepairedBy(motion.text, text) ? { text } : null;
}

function findInfoslideChanges(motion, { infoslide }) {
  const isBetter = infoslide && (!motion.infoslide || isRepairedBy(motion.infoslide, infoslide));
  return isBetter ? { infoslide } : null;
}

const CHANGE_FINDERS = [
  findRoundChanges,
  findTopicChanges,
  findResultChanges,
  findTextChanges,
  findInfoslideChanges,
];

export function createMotion(tournament, { text, roundLabel, roundOrder }) {
  return {
    id: null,
    tournament,
    roundLabel,
    roundOrder,
    text,
    infoslide: null,
    topics: [],
    hasSourceTopics: false,
    results: null,
    recordKeys: [],
  };
}

/** Takes from `entries` what `motion` lacks, and a tab's round and results. Returns whether it changed. */
export function fillMotionFields(motion, entries) {
  let hasChanged = false;
  for (const entry of entries) {
    for (const findChanges of CHANGE_FINDERS) {
      const changes = findChanges(motion, entry);
      if (!changes) continue;
      Object.assign(motion, changes);
      hasChanged = true;
    }
  }
  return hasChanged;
}
