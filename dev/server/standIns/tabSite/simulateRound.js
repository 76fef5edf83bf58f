import { createRandomGenerator } from '../../../../domain/catalogue/shuffle.js';
import { pickRandomItems } from './circuit.js';

const AVERAGE_SCORE = 75;
const PRELIMINARY_ROLES = ['chair', 'panellist', 'trainee'];
const OUTROUND_ROLES = ['chair', 'panellist', 'panellist'];

/** Returns each side's { team, scores, points }, where the last team has 0 points. */
function simulateSides(teams, scoreSpread, getRandomNumber) {
  const sides = teams.map((team) => {
    const teamForm = getRandomNumber() * 2 - 1;
    const scores = team.speakers.map(({ skill }) =>
      Math.round(AVERAGE_SCORE + scoreSpread * (skill + teamForm + getRandomNumber() - 0.5)),
    );
    return { team, scores, total: scores.reduce((sum, score) => sum + score) };
  });
  const ranking = sides.toSorted((left, right) => left.total - right.total);
  return sides.map((side) => ({ ...side, points: ranking.indexOf(side) }));
}

/** Draws `teams` and `judges` into rooms at random. A team that fills no room has a bye. */
export function simulateRound(round, { teams, judges, rules, seed }) {
  const getRandomNumber = createRandomGenerator(`${seed} scores`);
  const drawnTeams = pickRandomItems(teams, teams.length, `${seed} teams`);
  const drawnJudges = pickRandomItems(judges, judges.length, `${seed} judges`);
  const roomCount = Math.floor(teams.length / rules.sideCount);
  const roles = round.isOutround ? OUTROUND_ROLES : PRELIMINARY_ROLES;

  const debates = Array.from({ length: roomCount }, (_, roomIndex) => ({
    sides: simulateSides(drawnTeams.splice(0, rules.sideCount), rules.scoreSpread, getRandomNumber),
    panel: roles
      .map((role, roleIndex) => ({ role, judge: drawnJudges[roleIndex * roomCount + roomIndex] }))
      .filter(({ judge }) => judge),
    motion: round.motions[Math.floor(getRandomNumber() * round.motions.length)],
  }));
  return { ...round, debates, byeTeams: drawnTeams, isMotionReleased: true, isResultPublic: true };
}
