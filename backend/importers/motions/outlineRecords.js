import { completeEditionName } from '../records/tournamentNames.js';
import { detectMotionDepth, isRoundHeading, parseOutlineLines } from './outlineLines.js';
import { isStatsLine, parseStatsLines } from './outlineResults.js';

const MOTION_START = /^(TH(W|BT?|R|S|O|P)?|This [Hh]ouse)[ ,]/;
const INFOSLIDE_LABEL = /^\W?info(?:rmation)? ?(?:slide)? ?[:：\]]\s*/i;
const ROUND_PREFIX = /^(?<round>[a-z][^:]{0,30}): (?<text>.+)/i;

// Text pasted from a spreadsheet keeps its CSV quoting, or half of it.
function removeCsvQuoting(text) {
  const innerText = text.slice(1, -1);
  if (/^".*"$/s.test(text) && !innerText.replaceAll('""', '').includes('"')) {
    return innerText.replaceAll('""', '"');
  }
  return text.match(/["“”]/g)?.length === 1 ? text.replace(/^"|"$/, '') : text;
}

/** Returns [{ row, text, headings, details }], and a skipped row for each heading with no motion. */
function groupLines(lines, motionDepth) {
  const blocks = [];
  const headings = [];
  let details = null;
  lines.forEach(({ row, depth, text }, index) => {
    const isDetail = depth > motionDepth || isStatsLine(text) || INFOSLIDE_LABEL.test(text);
    const isMisindentedMotion =
      (depth < motionDepth || motionDepth === 0) && MOTION_START.test(text);
    if (isDetail && details && !isMisindentedMotion) {
      details.push(text);
    } else if (isStatsLine(text) || INFOSLIDE_LABEL.test(text)) {
      blocks.push({ row, skipReason: 'it follows no motion' });
    } else if (depth >= motionDepth || isMisindentedMotion) {
      details = [];
      blocks.push({ row, text, headings: [...headings], details });
    } else {
      details = null;
      headings.length = depth;
      headings.push(text);
      const hasChildren = lines[index + 1]?.depth > depth;
      if (!hasChildren) blocks.push({ row, skipReason: 'it is a heading with no motion under it' });
    }
  });
  return blocks;
}

function readHeadings(headings, motionDepth) {
  const [round, edition, series] = [1, 2, 3].map((offset) => headings[motionDepth - offset]);
  if (motionDepth === 1 && round && !isRoundHeading(round)) return { tournament: round };
  return { round, series, tournament: edition ? completeEditionName(edition, series) : series };
}

function splitRoundPrefix(text) {
  const groups = text.match(ROUND_PREFIX)?.groups;
  return groups && isRoundHeading(groups.round) ? groups : { text };
}

function createRecord({ row, text, headings, details }, motionDepth) {
  const infoslideLines = details.filter((line) => !isStatsLine(line));
  return {
    row,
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
