import { generateCircuit, pickRandomItems } from './circuit.js';
import { simulateRound } from './simulateRound.js';

const RULES_BY_FORMAT = {
  BP: { sideLabels: ['OG', 'OO', 'CG', 'CO'], sideCount: 4, teamSize: 2, scoreSpread: 3.2 },
  AsiansAustrals: { sideLabels: ['Aff', 'Neg'], sideCount: 2, teamSize: 3, scoreSpread: 1.7 },
};
const MAX_INSTITUTION_COUNT = 100;
const MOTION_ACTIONS = ['ban', 'subsidise', 'nationalise', 'heavily tax', 'license', 'ration'];
const MOTION_SUBJECTS = `airships allotments arcades bakeries bandstands bookshops canals carnivals
  ferries fireworks funfairs greenhouses lighthouses orchards piers quarries racecourses trams
  vineyards windmills`.split(/\s+/);
const MOTION_TEXTS = MOTION_ACTIONS.flatMap((action) =>
  MOTION_SUBJECTS.flatMap((subject, index) =>
    MOTION_SUBJECTS.slice(index + 1).map((other) => `That we ${action} ${subject} and ${other}`),
  ),
);

function generateMotions({ slug, format, roundCount }) {
  const motionsPerRound = format === 'BP' ? 1 : 3;
  const pickedTexts = pickRandomItems(MOTION_TEXTS, roundCount * motionsPerRound, slug);
  return Array.from({ length: roundCount }, () =>
    pickedTexts.splice(0, motionsPerRound).map((text) => ({ text })),
  );
}

function enterTeams({ slug, circuit, teamCount, teamSize, skillBonus }) {
  const squads = circuit.map(({ code, debaters }) =>
    pickRandomItems(debaters, debaters.length, slug + code),
  );
  return Array.from({ length: teamCount }, (_, index) => {
    const institution = circuit[index % circuit.length];
    const speakers = squads[index % circuit.length].splice(0, teamSize);
    return {
      recordPath: `/${slug}/participants/team/${index + 1}/`,
      name: `${institution.code} ${Math.floor(index / circuit.length) + 1}`,
      institution,
      speakers: speakers.map(({ name, skill }) => ({ name, skill: skill + skillBonus })),
    };
  });
}

function simulateRounds({ slug, motions, teams, judges, rules }) {
  const rounds = [];
  function addRound(round, roundTeams) {
    const sequence = rounds.length + 1;
    const options = { teams: roundTeams, judges, rules, seed: `${slug} ${sequence}` };
    rounds.push(simulateRound({ ...round, sequence, motions: motions[sequence - 1] }, options));
    return rounds.at(-1).debates.flatMap(({ sides }) => sides);
  }

  const pointsByTeam = new Map(teams.map((team) => [team, 0]));
  for (let number = 1; number <= motions.length - 2; number += 1) {
    const sides = addRound({ name: `Round ${number}`, abbreviation: `R${number}` }, teams);
    for (const { team, points } of sides) pointsByTeam.set(team, pointsByTeam.get(team) + points);
  }
  const standings = teams.toSorted(
    (left, right) => pointsByTeam.get(right) - pointsByTeam.get(left),
  );
  const minAdvancingPoints = rules.sideCount / 2;
  const semifinalSides = addRound(
    { name: 'Semifinals', abbreviation: 'SF', isOutround: true, minAdvancingPoints },
    standings.slice(0, rules.sideCount * 2),
  );
  addRound(
    {
      name: 'Grand Final',
      abbreviation: 'GF',
      isOutround: true,
      minAdvancingPoints: rules.sideCount - 1,
    },
    semifinalSides.filter(({ points }) => points >= minAdvancingPoints).map(({ team }) => team),
  );
  return rounds;
}

function generateOwnCircuit(slug, teamCount, teamSize) {
  const institutionCount = Math.min(Math.ceil(teamCount / 2), MAX_INSTITUTION_COUNT);
  const teamsPerInstitution = Math.ceil(teamCount / institutionCount);
  return generateCircuit({
    seed: slug,
    institutionCount,
    debatersPerInstitution: teamsPerInstitution * teamSize,
    judgesPerInstitution: teamsPerInstitution,
  });
}

/**
 * Returns an invented tournament, the same for each `slug`: preliminaries, semifinals and a final.
 * `motions` holds each round's [{ text, infoslide }]. The site renders the object on each request,
 * so a test may change it: a person's `isRedacted`, a round's `isMotionReleased` or `isResultPublic`.
 */
export function generateTournament({
  slug,
  name = `The ${slug} Cup 2025`,
  date = null,
  format = 'BP',
  teamCount = 8,
  preliminaryCount = 3,
  motions = generateMotions({ slug, format, roundCount: preliminaryCount + 2 }),
  circuit = generateOwnCircuit(slug, teamCount, RULES_BY_FORMAT[format].teamSize),
  skillBonus = 0,
}) {
  const rules = RULES_BY_FORMAT[format];
  const teams = enterTeams({ slug, circuit, teamCount, teamSize: rules.teamSize, skillBonus });
  const judges = circuit
    .flatMap((institution) =>
      institution.judges.map((judge) => ({ name: judge.name, institution })),
    )
    .map((judge, index) => ({ ...judge, id: index + 1 }));
  const rounds = simulateRounds({ slug, motions, teams, judges, rules });
  return {
    slug,
    name,
    date,
    sideLabels: rules.sideLabels,
    institutions: circuit,
    teams,
    judges,
    rounds,
  };
}
