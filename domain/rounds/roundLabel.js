import { parseOutround } from './outrounds.js';
import { parsePreliminary, startsWithPreliminary } from './preliminaries.js';
import { OUTROUND_BASE_ORDER, ROUND_ORDER_STEP, UNRECOGNIZED_ROUND_ORDER } from './roundOrder.js';

const MAX_LABEL_LENGTH = 80;
const SHARED_LABEL_SEPARATOR = ' / ';

const INTRODUCTION = /^motions? for (the )?/i;
const THEME = /\s*(:|\btheme\b| [-–—]+(?! ?(semi|quarter|octo|final))).*/i;
const ROUND_SEPARATOR = /[,+&]|\/(?!\d)/;
// As in "Open/ESL SF".
const SHARED_STAGE = /^(open|esl|efl|novice) ?\/ ?(open|esl|efl|novice) (.+)/i;

function separateWords(text) {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[\s_–-]+/g, ' ')
    .trim();
}

function parseSingleRound(text) {
  const words = separateWords(text);
  if (startsWithPreliminary(words)) return parsePreliminary(words);
  const outround = parseOutround(words);
  if (outround) return outround;
  return /\b(elim|break|out ?round|knock)/i.test(words) ? null : parsePreliminary(words);
}

// One motion is often set for parallel rounds, as in "QF, ESL SF".
function parseSharedRounds(text) {
  const rounds = text
    .replace(SHARED_STAGE, '$1 $3/$2 $3')
    .split(ROUND_SEPARATOR)
    .map(parseSingleRound);
  if (rounds.includes(null)) return null;
  const labels = new Set(rounds.map((round) => round.label));
  return { label: [...labels].join(SHARED_LABEL_SEPARATOR), order: rounds[0].order };
}

function createUnrecognizedRound(text) {
  const number = Number(text.match(/(?<!\d)\d{1,2}$/)?.[0] ?? 0);
  return {
    label: text.replace(/[\s_]+/g, ' ').trim(),
    order: UNRECOGNIZED_ROUND_ORDER + number * ROUND_ORDER_STEP,
  };
}

/**
 * Returns a readable `label`, without the round's theme, and an `order` that sorts practice rounds,
 * preliminaries, unrecognised labels and then outrounds up to the Grand Final.
 */
export function parseRoundLabel(label) {
  const text = String(label ?? '')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim();
  const boundedText = Array.from(text).slice(0, MAX_LABEL_LENGTH).join('');
  const fullName = boundedText.replace(INTRODUCTION, '');
  const name = fullName.replace(THEME, '');
  return (
    parseSharedRounds(name) ??
    parseSingleRound(name) ??
    parseSingleRound(fullName.replace(':', ' ')) ??
    createUnrecognizedRound(boundedText)
  );
}

/** Whether parseRoundLabel identified the round, instead of keeping its label as written. */
export function isRecognizedRound({ order }) {
  return order < UNRECOGNIZED_ROUND_ORDER || order >= OUTROUND_BASE_ORDER;
}

/** Whether two labels from parseRoundLabel name a round in common. */
export function isSameRound(leftLabel, rightLabel) {
  if (leftLabel === rightLabel) return true;
  const rightRounds = rightLabel.split(SHARED_LABEL_SEPARATOR);
  return leftLabel.split(SHARED_LABEL_SEPARATOR).some((round) => rightRounds.includes(round));
}
