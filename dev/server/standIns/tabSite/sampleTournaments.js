import { readFileSync } from 'node:fs';
import { generateCircuit, pickRandomItems } from './circuit.js';
import { generateTournament } from './generateTournament.js';

const SAMPLE_FILE = new URL('../../../sample/tabs.json', import.meta.url);
const TEAM_COUNT = 16;
const ATTENDING_INSTITUTION_COUNT = 8;
const SKILL_GAIN_PER_TOURNAMENT = 0.1;

/** Returns the sample tournaments, oldest first. They share their people, who improve over time. */
export function generateSampleTournaments() {
  const circuit = generateCircuit({
    seed: 'sample',
    institutionCount: 9,
    debatersPerInstitution: 6,
    judgesPerInstitution: 2,
  });
  return JSON.parse(readFileSync(SAMPLE_FILE, 'utf8')).map(
    ({ level, region, ...sample }, index) => ({
      level,
      region,
      ...generateTournament({
        ...sample,
        teamCount: TEAM_COUNT,
        circuit: pickRandomItems(circuit, ATTENDING_INSTITUTION_COUNT, sample.slug),
        skillBonus: index * SKILL_GAIN_PER_TOURNAMENT,
      }),
    }),
  );
}
