import { BP_POSITIONS } from '../../../../domain/positions.js';
import {
  decodeCellHtml,
  findColumn,
  findLabelledColumns,
  parseTables,
  readName,
  readResultCode,
  readTeamSiteId,
  requireColumn,
  sortByContent,
} from './tables.js';

const POSITIONS_BY_SIDE_COUNT = { 2: ['Government', 'Opposition'], 4: BP_POSITIONS };
const UNCONFIRMED_SIDE_LABEL = /^Team \d/;

const JUDGE_OPENING_TAG = '<span class="d-inline">';
const JUDGE_NAME_END = /<i\b|<\/?span\b/;
const DISSENT_NOTE = /(?:, )?<span class='text-danger'>[^<]*<\/span>/;
const ROLE_DESCRIPTOR = /^(?:chair|panellist|trainee)(?:, |$)/;

// The entry is "View Ada's (chair, Code) Record", or "Ada Quill (chair, Code)" without record pages.
function readInstitutionCode(popoverEntry, judgeName) {
  const text = decodeCellHtml(popoverEntry?.text?.replace(DISSENT_NOTE, ''));
  const start = text.indexOf('(', text.startsWith(judgeName) ? judgeName.length : 0);
  if (start === -1) return null;
  return readName({
    text: text.slice(start + 1, text.lastIndexOf(')')).replace(ROLE_DESCRIPTOR, ''),
  });
}

function readRole(judgeHtml) {
  if (judgeHtml.includes('Ⓒ')) return 'Chair';
  return judgeHtml.includes('Ⓣ') ? 'Trainee' : 'Panellist';
}

function readPanel(cell) {
  const [, ...judgeFragments] = (cell.text ?? '').split(JUDGE_OPENING_TAG);
  return judgeFragments.flatMap((judgeHtml, index) => {
    const name = readName({ text: judgeHtml.split(JUDGE_NAME_END)[0] });
    if (!name) return [];
    const popoverEntry = cell.popover?.content[index];
    return {
      name,
      siteId: popoverEntry?.link?.match(/\/adjudicator\/(\d+)/)?.[1] ?? null,
      institutionCode: readInstitutionCode(popoverEntry, name),
      role: readRole(judgeHtml),
    };
  });
}

function readTeams(row, sideColumns) {
  const positions = POSITIONS_BY_SIDE_COUNT[sideColumns.length];
  return sideColumns
    .map(({ index, label }, sideIndex) => ({
      name: readName(row[index]),
      siteId: readTeamSiteId(row[index]),
      position: positions && !UNCONFIRMED_SIDE_LABEL.test(label) ? positions[sideIndex] : null,
      resultCode: readResultCode(row[index]),
      isBye: row[index].subtext === 'Bye',
    }))
    .filter(({ name }) => name);
}

/** Returns a round's { sideLabels, debates }, each debate as { teams, judges, motionText }. */
export function parseResultsPage(html) {
  const [table] = parseTables(html);
  const panelColumn = requireColumn(table, 'adjudicators');
  const motionColumn = findColumn(table, 'motion');
  const sideColumns = findLabelledColumns(table);
  const debates = table.data.map((row) => ({
    teams: readTeams(row, sideColumns),
    judges: sortByContent(readPanel(row[panelColumn])),
    motionText: decodeCellHtml(row[motionColumn]?.popover?.content[0]?.text),
  }));
  return { sideLabels: sideColumns.map(({ label }) => label), debates: sortByContent(debates) };
}
