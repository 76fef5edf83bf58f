import { isRecognizedRound, parseRoundLabel } from '../../../domain/rounds/roundLabel.js';
import { assertRowCount } from '../files/fileKinds.js';
import { hasMotionOpening } from '../records/text.js';

// Series, edition and round stand above a motion.
const FULL_OUTLINE_MOTION_DEPTH = 3;
const MAX_OUTLINE_DEPTH = 8;
const MAX_ROUND_HEADING_WORDS = 3;
const ROUND_NAME_ENDING = /(\d|finals?|semis?|quarters?|octos?|\b[oqsg]f|\bpdo):?$/i;
const COMMENT_OR_CODE_FENCE = /^(#(?!\w+ \w)|```)/;

function measureIndent(line, indentPattern) {
  return line.match(indentPattern)[0].length;
}

/** Returns [{ row, depth, text }]. Spaces count as indentation only in a file that uses no tabs. */
export function parseOutlineLines(text) {
  const indentPattern = /^\t+\S/m.test(text) ? /^\t*/ : /^ */;
  const rawLines = text.split('\n');
  assertRowCount(rawLines.length);
  const lines = rawLines
    .map((line, index) => ({
      row: index + 1,
      indent: measureIndent(line, indentPattern),
      text: line.trim(),
    }))
    .filter((line) => line.text && !(line.indent === 0 && COMMENT_OR_CODE_FENCE.test(line.text)));
  const indents = [...new Set(lines.map((line) => line.indent))].sort(
    (left, right) => left - right,
  );
  return lines.map(({ indent, ...line }) => ({
    ...line,
    depth: Math.min(indents.indexOf(indent), MAX_OUTLINE_DEPTH),
  }));
}

/** Whether `text` is only a round's name. "Finals should be abolished" merely starts like one. */
export function isRoundHeading(text) {
  const words = text.split(' ', MAX_ROUND_HEADING_WORDS + 1);
  return (
    words.length <= MAX_ROUND_HEADING_WORDS &&
    ROUND_NAME_ENDING.test(text) &&
    !hasMotionOpening(text) &&
    isRecognizedRound(parseRoundLabel(text))
  );
}

function findCommonestDepth(lines) {
  const counts = new Array(MAX_OUTLINE_DEPTH + 1).fill(0);
  for (const { depth } of lines) counts[depth] += 1;
  return counts.indexOf(Math.max(...counts));
}

/** Returns the depth at which motions stand: 0 for a plain list, 3 for a full outline. */
export function detectMotionDepth(lines) {
  const indentedCount = lines.filter((line) => line.depth > 0).length;
  if (indentedCount < lines.length / 4) return 0;

  const motionLines = lines.filter((line) => hasMotionOpening(line.text));
  if (motionLines.length > 0) return findCommonestDepth(motionLines);
  const roundLines = lines.filter((line) => isRoundHeading(line.text));
  return roundLines.length > 0 ? findCommonestDepth(roundLines) + 1 : FULL_OUTLINE_MOTION_DEPTH;
}
