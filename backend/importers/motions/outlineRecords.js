import { parseRoundLabel } from '../../../domain/rounds/roundLabel.js';
import { findYear } from '../records/dates.js';
import { hasMotionOpening } from '../records/text.js';
import { completeEditionName } from '../records/tournamentNames.js';
import { detectMotionDepth, isRoundHeading, parseOutlineLines } from './outlineLines.js';
import { isStatsLine, parseStatsLines } from './outlineResults.js';

const MOTION_START = /^(TH(W|BT?|R|S|O|P)?|This [Hh]ouse)[ ,]/;
const INFOSLIDE_LABEL = /^\W?info(?:rmation)? ?(?:slide)? ?[:：\]]\s*/i;
const ROUND_PREFIX = /^(?<round>[a-z][^:]{0,30}?)(?:[:.)]| [-–—]) (?<text>.+)/i;

// Text pasted from a spreadsheet keeps its CSV quoting, or half of it.
function removeCsvQuoting(text) {
  const innerText = text.slice(1, -1);
  if (/^".*"$/s.test(text) && !innerText.replaceAll('""', '').includes('"')) {
    return innerText.replaceAll('""', '"');
  }
  return text.match(/["“”]/g)?.length === 1 ? text.replace(/^"|"$/, '') : text;
}

function splitRoundPrefix(text) {
  const groups = text.match(ROUND_PREFIX)?.groups;
  return groups && isRoundHeading(groups.round) ? groups : { text };
}

function findLineRound({ text }) {
  return isRoundHeading(text) ? text : splitRoundPrefix(text).round;
}

// In a list with no indentation, a tournament's name is the line before its Round 1.
function isTournamentHeading(lines, index) {
  const [previousLine, line, nextLine] = [lines[index - 1], lines[index], lines[index + 1]];
  if (!nextLine || hasMotionOpening(line.text) || findLineRound(line)) return false;
  if (previousLine && isRoundHeading(previousLine.text)) return false;
  return parseRoundLabel(findLineRound(nextLine)).label === 'Round 1';
}

function getLineKind({ depth, text }, motionDepth) {
  if (isStatsLine(text) || INFOSLIDE_LABEL.test(text)) return 'detail';
  if (motionDepth === 0 && depth === 0 && isRoundHeading(text)) return 'heading';
  if (depth === motionDepth) return 'motion';
  const mayBeMisindented = depth < motionDepth || motionDepth === 0;
  if (mayBeMisindented && MOTION_START.test(text)) return 'motion';
  return depth > motionDepth ? 'detail' : 'heading';
}

/** Returns [{ row, text, headings, details }], and a skipped row for each heading with no motion. */
function groupLines(lines, motionDepth) {
  const blocks = [];
  const headings = [];
  let block = null;
  let tournament;
  lines.forEach((line, index) => {
    const { row, depth, text } = line;
    const kind = getLineKind(line, motionDepth);
    if (kind === 'motion' && motionDepth === 0 && isTournamentHeading(lines, index)) {
      block = null;
      tournament = text;
      return;
    }
    if (kind === 'heading') {
      block = null;
      headings.length = depth;
      headings.push(text);
      const hasChildren = motionDepth === 0 || lines[index + 1]?.depth > depth;
      if (!hasChildren) blocks.push({ row, skipReason: 'it is a heading with no motion under it' });
      return;
    }
    // An infoslide that opens a round starts a block, which the motion after it completes.
    if (!block || (kind === 'motion' && block.text)) {
      block = { row, text: '', tournament, headings: [...headings], details: [] };
      blocks.push(block);
    }
    const isMotion = kind === 'motion' || (!block.text && MOTION_START.test(text));
    if (isMotion) Object.assign(block, { row, text });
    else block.details.push(text);
  });
  return blocks;
}

function readHeadings(headings, motionDepth) {
  if (motionDepth === 0) return { round: headings[0] };
  const [round, edition, series] = [1, 2, 3].map((offset) => headings[motionDepth - offset]);
  if (motionDepth === 1 && round && !isRoundHeading(round)) return { tournament: round };
  if (motionDepth === 2 && round && findYear(round) && !isRoundHeading(round)) {
    return { series: edition, tournament: completeEditionName(round, edition) };
  }
  return { round, series, tournament: edition ? completeEditionName(edition, series) : series };
}

function createRecord({ row, text, tournament, headings, details }, motionDepth) {
  const infoslideLines = details.filter((line) => !isStatsLine(line));
  return {
    row,
    tournament,
    ...readHeadings(headings, motionDepth),
    ...splitRoundPrefix(removeCsvQuoting(text)),
    infoslide: removeCsvQuoting(infoslideLines.join('\n')).replace(INFOSLIDE_LABEL, ''),
    results: parseStatsLines(details.filter(isStatsLine)),
  };
}

/** Reads an indented outline. A list of one motion a line is an outline with no headings. */
export function readOutlineRecords(text) {
  const lines = parseOutlineLines(text);
  const motionDepth = detectMotionDepth(lines);
  return groupLines(lines, motionDepth).map((block) =>
    block.skipReason ? block : createRecord(block, motionDepth),
  );
}
