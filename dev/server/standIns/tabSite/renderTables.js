import { escapeHtml, renderPage } from './renderPages.js';

const BLANK_CELL = { text: '—' };
const ROLE_SYMBOLS = { chair: 'Ⓒ', trainee: 'Ⓣ' };
const BP_RESULT_TEXTS = ['4th', '3rd', '2nd', '1st'];

const createCell = (value) => ({ text: escapeHtml(String(value)) });
const createColumns = (...keys) => keys.map((key) => ({ key, tooltip: key }));
const createLabelledColumns = (labels) => labels.map((label) => ({ key: label, title: label }));

function renderName({ name, isRedacted }) {
  return isRedacted ? '<em>Redacted</em>' : escapeHtml(name);
}

// As in older releases, the popover names even a redacted speaker.
function createTeamCell(team) {
  const speakerNames = escapeHtml(team.speakers.map(({ name }) => name).join(', '));
  const content = [{ text: speakerNames }, { text: 'View Record', link: team.recordPath }];
  return { ...createCell(team.name), popover: { content } };
}

function renderTablePage(tournament, title, head, data) {
  const script = `<script>window.vueData = {\n  tablesData: ${JSON.stringify([{ head, data }])}\n}</script>`;
  return renderPage(tournament, title, script);
}

/** Returns the columns of the public preliminaries, and a function that gives a team's side in each. */
function indexPreliminaries(tournament) {
  const rounds = tournament.rounds.filter((round) => round.isResultPublic && !round.isOutround);
  const sideMaps = rounds.map(
    ({ debates }) =>
      new Map(debates.flatMap(({ sides }) => sides.map((side) => [side.team, side]))),
  );
  return {
    roundColumns: createLabelledColumns(rounds.map((round) => round.abbreviation)),
    listSides: (team) => sideMaps.map((sidesByTeam) => sidesByTeam.get(team)),
    countByes: (team) => rounds.filter(({ byeTeams }) => byeTeams.includes(team)).length,
  };
}

export function renderSpeakerTab(tournament) {
  const { roundColumns, listSides } = indexPreliminaries(tournament);
  const standings = tournament.teams.flatMap((team) =>
    team.speakers.map((speaker, index) => {
      const scores = listSides(team).map((side) => side?.scores[index]);
      return { speaker, team, scores, total: scores.reduce((sum, score) => sum + (score ?? 0), 0) };
    }),
  );
  const rows = standings
    .sort((left, right) => right.total - left.total)
    .map(({ speaker, team, scores }, index) => [
      createCell(index + 1),
      { text: renderName(speaker) },
      createTeamCell(team),
      createCell(team.institution.code),
      ...scores.map((score) => (score ? createCell(score) : BLANK_CELL)),
    ]);
  const head = [...createColumns('Rk', 'name', 'team', 'institution'), ...roundColumns];
  return renderTablePage(tournament, 'Speaker Tab', head, rows);
}

export function renderTeamTab(tournament) {
  const { roundColumns, listSides, countByes } = indexPreliminaries(tournament);
  const isBp = tournament.sideLabels.length === 4;
  const createResultCell = ({ points }) => ({
    text: isBp ? BP_RESULT_TEXTS[points] : ' vs …',
    sort: points + 1,
  });
  const rows = tournament.teams.map((team) => [
    createTeamCell(team),
    ...listSides(team).map((side) => (side ? createResultCell(side) : BLANK_CELL)),
    createCell(listSides(team).reduce((sum, side) => sum + (side?.points ?? 0), countByes(team))),
  ]);
  const head = [...createColumns('team'), ...roundColumns, ...createColumns(isBp ? 'Pts' : 'Wins')];
  return renderTablePage(tournament, 'Team Tab', head, rows);
}

export function renderInstitutionList(tournament) {
  const rows = tournament.institutions.map(({ code, name }) => [
    createCell(code),
    createCell(name),
  ]);
  return renderTablePage(tournament, 'Institutions', createColumns('code', 'name'), rows);
}

function createPanelCell(tournament, panel) {
  const names = panel.map(({ judge, role }) => {
    const symbol = ROLE_SYMBOLS[role] ? `<i class='adj-symbol'>${ROLE_SYMBOLS[role]}</i>` : '';
    return `<span class="d-inline">${renderName(judge)}${symbol}</span>`;
  });
  const content = panel.map(({ judge, role }) => ({
    text: escapeHtml(
      `View ${judge.name.split(' ')[0]}'s (${role}, ${judge.institution.code}) Record`,
    ),
    link: `/${tournament.slug}/participants/adjudicator/${judge.id}/`,
  }));
  return { text: names.join(', '), popover: { content } };
}

export function renderRoundResults(tournament, round) {
  const getResultCode = (points) =>
    1 + (round.isOutround ? Number(points >= round.minAdvancingPoints) : points);
  const head = [
    ...createLabelledColumns(tournament.sideLabels),
    ...createColumns('adjudicators', 'motion'),
  ];
  const debateRows = round.debates.map(({ sides, panel, motion }) => [
    ...sides.map(({ team, points }) => ({ ...createTeamCell(team), sort: getResultCode(points) })),
    createPanelCell(tournament, panel),
    motion ? { text: 'Motion', popover: { content: [createCell(motion.text)] } } : BLANK_CELL,
  ]);
  const byeRows = round.byeTeams.map((team) => [
    { ...createTeamCell(team), subtext: 'Bye' },
    ...head.slice(1).map(() => BLANK_CELL),
  ]);
  return renderTablePage(tournament, 'Results', head, [...debateRows, ...byeRows]);
}
