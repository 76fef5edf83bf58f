import { mapTopicLabels } from '../../../domain/classification/topicLabels.js';
import { formatNumber } from '../../../domain/display.js';
import { parseRoundLabel } from '../../../domain/rounds/roundLabel.js';
import { detectDateOrder, findYear, parseDate } from './dates.js';
import { createFieldParser } from './fieldParser.js';
import { cleanInfoslide, cleanLine, cleanMotionText, isFragment, isPlaceholder } from './text.js';
import { MAX_TOURNAMENT_NAME_LENGTH, parseTournamentName } from './tournamentNames.js';

export const MAX_MOTION_LENGTH = 2000;
const MAX_INFOSLIDE_LENGTH = 20_000;

function describeExcessLength(fieldName, text, maxLength) {
  // String length counts a character outside the Basic Multilingual Plane twice.
  const isTooLong =
    text.length > maxLength && (text.length > 2 * maxLength || [...text].length > maxLength);
  return isTooLong ? `the ${fieldName} is longer than ${formatNumber(maxLength)} characters` : null;
}

function findSkipReason({ text, infoslide, tournament }) {
  if (text === '') return 'the motion is empty';
  if (isPlaceholder(text)) return `"${text}" is a placeholder`;
  return (
    describeExcessLength('motion', text, MAX_MOTION_LENGTH) ??
    describeExcessLength('infoslide', infoslide ?? '', MAX_INFOSLIDE_LENGTH) ??
    describeExcessLength('tournament name', tournament.name, MAX_TOURNAMENT_NAME_LENGTH) ??
    (isFragment(text) ? 'the motion is not a sentence' : null)
  );
}

/**
 * Cleans and validates `records`. Returns { entries, skipped }, where each entry keeps its `record`
 * and `recordIndex`. A reader marks a row that it could not read with `record.skipReason`.
 */
export function normalizeRecords(records, defaults) {
  const dateTexts = [...new Set(records.map((record) => record.date))].map(cleanLine);
  const dateOrder = detectDateOrder(dateTexts);
  const getDate = createFieldParser((text) => parseDate(text, dateOrder));
  const getYear = createFieldParser(findYear);
  const getRound = createFieldParser(parseRoundLabel);
  const getTopics = createFieldParser((labels) => mapTopicLabels([labels]));
  const getTournament = createFieldParser((name) =>
    parseTournamentName(name.replace(/ ?:$/, '') || cleanLine(defaults.tournament)),
  );

  const entries = [];
  const skipped = [];
  records.forEach((record, recordIndex) => {
    const tournament = getTournament(record.tournament);
    const { year, date } = getDate(record.date);
    const round = getRound(record.round);
    const entry = {
      record,
      recordIndex,
      text: cleanMotionText(record.text),
      infoslide: cleanInfoslide(record.infoslide),
      roundLabel: round.label,
      roundOrder: round.order,
      topics: getTopics(record.topics?.join('|')),
      tournament,
      year: tournament.year ?? getYear(record.year) ?? year ?? defaults.year ?? null,
      date,
    };
    const reason = record.skipReason ?? findSkipReason(entry);
    if (reason) skipped.push({ row: record.row ?? recordIndex + 1, reason });
    else entries.push(entry);
  });
  return { entries, skipped };
}
