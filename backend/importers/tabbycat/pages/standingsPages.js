import {
  findColumn,
  findLabelledColumns,
  parseTables,
  readName,
  readNumber,
  readResultCode,
  readTeamSiteId,
  requireColumn,
  sortByContent,
} from './tables.js';

const TOP_N_TITLE = /\(Top \d+ Only\)/;
const SIDE_COUNTS_BY_RESULT_TEXT = [
  [/^ ?vs /, 2],
  [/^(1st|2nd|3rd|4th)$/, 4],
];

/** Returns { roundLabels, speakerCount, speakers }, where `scores` follows `roundLabels`. */
export function parseSpeakerTab(html) {
  const [table] = parseTables(html);
  const nameColumn = requireColumn(table, 'name');
  const teamColumn = requireColumn(table, 'team');
  const institutionColumn = findColumn(table, 'institution');
  const rankColumn = findColumn(table, 'Rk');
  const roundColumns = findLabelledColumns(table);
  const speakers = table.data.map((row) => ({
    name: readName(row[nameColumn]),
    team: readName(row[teamColumn]),
    teamSiteId: readTeamSiteId(row[teamColumn]),
    institutionCode: readName(row[institutionColumn]),
    rank: Math.trunc(readNumber(row[rankColumn])) || null,
    scores: roundColumns.map(({ index }) => readNumber(row[index])),
  }));
  return {
    roundLabels: roundColumns.map(({ label }) => label),
    speakerCount: TOP_N_TITLE.test(html) ? null : table.data.length,
    speakers: sortByContent(speakers.filter(({ name, team }) => name && team)),
  };
}

// In BP the popover lists the room, as "<strong>Team (OG)</strong>" or "<strong>OG: Team</strong>".
function readOwnPosition(cell) {
  const match = cell.popover?.content[0]?.text?.match(
    /<strong>([OC][GO]): |\(([OC][GO])\)<\/strong>/,
  );
  return match?.[1] ?? match?.[2] ?? null;
}

/** Returns { roundLabels, sideCount, teams }, where `results` follows `roundLabels`. */
export function parseTeamTab(html) {
  const [table] = parseTables(html);
  const teamColumn = requireColumn(table, 'team');
  const totalColumn = table.head.findIndex(({ key }) => key === 'Pts' || key === 'Wins');
  const roundColumns = findLabelledColumns(table);
  const teams = table.data.map((row) => ({
    name: readName(row[teamColumn]),
    siteId: readTeamSiteId(row[teamColumn]),
    total: readNumber(row[totalColumn]),
    results: roundColumns.map(({ index }) => ({
      resultCode: readResultCode(row[index]),
      position: readOwnPosition(row[index]),
    })),
  }));
  const hasResultText = (pattern) =>
    table.data.some((row) => roundColumns.some(({ index }) => pattern.test(row[index].text)));
  return {
    roundLabels: roundColumns.map(({ label }) => label),
    sideCount: SIDE_COUNTS_BY_RESULT_TEXT.find(([pattern]) => hasResultText(pattern))?.[1] ?? null,
    teams: sortByContent(teams.filter(({ name }) => name)),
  };
}

/** Speakers are only counted here, because this page names some whom the speaker tab withholds. */
export function parseParticipantList(html) {
  const [judgeTable, speakerTable] = parseTables(html);
  const nameColumn = requireColumn(judgeTable, 'name');
  const institutionColumn = findColumn(judgeTable, 'institution');
  const judges = judgeTable.data.map((row) => ({
    name: readName(row[nameColumn]),
    institutionCode: readName(row[institutionColumn]),
  }));
  return {
    judges: sortByContent(judges.filter(({ name }) => name)),
    hasRedactedJudges: judges.some(({ name }) => !name),
    speakerCount: speakerTable?.data.length ?? null,
  };
}

/** Returns each institution's { code, name }. */
export function parseInstitutionList(html) {
  const [table] = parseTables(html);
  const codeColumn = requireColumn(table, 'code');
  const nameColumn = requireColumn(table, 'name');
  return sortByContent(
    table.data.map((row) => ({ code: readName(row[codeColumn]), name: readName(row[nameColumn]) })),
  );
}
