import { parseRoundLabel } from '../../../../domain/rounds/roundLabel.js';
import { OUTROUND_BASE_ORDER } from '../../../../domain/rounds/roundOrder.js';
import { normalizeRecords } from '../../records/normalizeRecords.js';

function getLabel(roundName) {
  return parseRoundLabel(roundName).label;
}

// The motions page runs from the last round to the first unless a setting reverses it.
function sortPageRounds(rounds) {
  const getOrder = (round) => parseRoundLabel(round?.name).order;
  return getOrder(rounds[0]) < getOrder(rounds.at(-1)) ? rounds : rounds.toReversed();
}

/** Returns the rounds of the motions page and those of the statistics page, each earliest first. */
function listMotionPageRounds({ motions, motionStatistics }) {
  return [sortPageRounds(motions.content ?? []), motionStatistics.content ?? []];
}

/** Takes sequences from the results index, and gives any other round the next unused one. */
function numberRounds(pages) {
  const rounds = structuredClone(pages.resultsIndex.content ?? []);
  let sequence = 0;
  for (const { name } of listMotionPageRounds(pages).flat()) {
    const listedRound = rounds.find((round) => round.name === name);
    sequence = listedRound?.sequence ?? sequence + 1;
    if (listedRound) continue;
    while (rounds.some((round) => round.sequence === sequence)) sequence += 1;
    rounds.push({ sequence, name });
  }
  return rounds.sort((left, right) => left.sequence - right.sequence);
}

// Without the API, the rounds that have a column on the speaker and team tabs are preliminary.
function deriveRounds(pages) {
  const columnLabels = (pages.speakers.content ?? pages.teams.content)?.roundLabels ?? [];
  return numberRounds(pages).map((round, index) => {
    const isOutround = parseRoundLabel(round.name).order >= OUTROUND_BASE_ORDER;
    const matchingLabel = columnLabels.find((label) => getLabel(label) === getLabel(round.name));
    const abbreviation = matchingLabel ?? (isOutround ? null : (columnLabels[index] ?? null));
    const stage = isOutround && !abbreviation ? 'elimination' : 'preliminary';
    return { ...round, abbreviation, stage };
  });
}

// Neither page is complete: one lacks unreleased motions, the other those that no room chose.
function collectMotions(round, rounds, pages) {
  // Pages identify a round only by name, which two break categories can share.
  const hasSameName = ({ name }) => name === round.name;
  const occurrenceIndex = rounds.filter(hasSameName).indexOf(round);
  const motionsByText = new Map();
  for (const pageRounds of listMotionPageRounds(pages)) {
    const pageRound = pageRounds.filter(hasSameName)[occurrenceIndex];
    for (const motion of pageRound?.motions ?? []) {
      const infoslide = motion.infoslide ?? motionsByText.get(motion.text)?.infoslide ?? null;
      motionsByText.set(motion.text, { ...motion, infoslide });
    }
  }
  // Drops what an import would skip, such as "TBA", so that a preview shows what is published.
  const { entries } = normalizeRecords([...motionsByText.values()], {});
  return entries.map(({ record }) => record);
}

function findMotionIndex(motions, motionText) {
  if (!motionText) return motions.length === 1 ? 0 : null;
  const index = motions.findIndex(({ text }) => text === motionText);
  return index === -1 ? null : index;
}

/** Returns the rounds in sequence, each joined with its motions, break category and debates. */
export function assembleRounds(pages) {
  const rounds = pages.rounds.content ?? deriveRounds(pages);
  return rounds
    .toSorted((left, right) => left.sequence - right.sequence)
    .map((round, _, sortedRounds) => {
      const motions = collectMotions(round, sortedRounds, pages);
      const { sideLabels = [], debates = [] } = pages.results[round.sequence]?.content ?? {};
      return {
        ...round,
        breakCategory: pages.breakCategories.content?.find(
          ({ url }) => url === round.breakCategoryUrl,
        ),
        motions,
        sideLabels,
        debates: debates.map((debate, debateIndex) => ({
          ...debate,
          debateIndex,
          motionIndex: findMotionIndex(motions, debate.motionText),
        })),
      };
    });
}

/** Returns the preliminary round of each column label, or undefined where there is none. */
export function matchRoundColumns(roundLabels, rounds) {
  const unmatchedRounds = rounds.filter(({ stage }) => stage === 'preliminary');
  return roundLabels.map((label) => {
    const index = unmatchedRounds.findIndex(({ abbreviation }) => abbreviation === label);
    return index === -1 ? undefined : unmatchedRounds.splice(index, 1)[0];
  });
}
