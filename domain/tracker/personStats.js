import { FORMATS } from '../facets.js';
import { buildPositionBreakdown, buildTopicBreakdown, findWeakestTopic } from './breakdowns.js';
import { tallyDebates, tallyJudging } from './tally.js';

function collectEntries(appearances) {
  return appearances.flatMap(({ entries }) => entries);
}

function countTournaments(appearances) {
  return new Set(appearances.map(({ tournamentId }) => tournamentId)).size;
}

function hasOutround({ entries }) {
  return entries.some(({ isOutround }) => isOutround);
}

function summarizeFormat(format, appearances) {
  const entries = collectEntries(appearances);
  const topics = buildTopicBreakdown(entries);
  return {
    format,
    tournaments: countTournaments(appearances),
    breaks: appearances.filter(hasOutround).length,
    ...tallyDebates(entries),
    positions: buildPositionBreakdown(entries),
    topics,
    weakestTopic: findWeakestTopic(topics),
  };
}

/** Returns one summary for each format debated, starting with the one spoken in most. */
function summarizeFormats(debaterAppearances) {
  return FORMATS.flatMap((format) => {
    const appearances = debaterAppearances.filter((appearance) => appearance.format === format);
    return appearances.length > 0 ? summarizeFormat(format, appearances) : [];
  }).sort(
    (left, right) => right.speeches - left.speeches || right.roundsDebated - left.roundsDebated,
  );
}

function summarizeAppearance(appearance) {
  const { entries, ...fields } = appearance;
  return {
    ...fields,
    furthestRound: entries.at(-1)?.roundLabel ?? null,
    ...(appearance.role === 'Judge' ? { judging: tallyJudging(entries) } : tallyDebates(entries)),
  };
}

/** Builds PersonStats from `appearances`, newest first, each with its `entries` in round order. */
export function buildPersonStats(personId, appearances) {
  const debaterAppearances = appearances.filter(({ role }) => role === 'Debater');
  const judgeEntries = collectEntries(appearances.filter(({ role }) => role === 'Judge'));
  const formats = summarizeFormats(debaterAppearances);
  const { roundsDebated, wins, losses } = tallyDebates(collectEntries(debaterAppearances));
  return {
    personId,
    tournaments: countTournaments(appearances),
    roundsDebated,
    wins,
    losses,
    avgSpeaks: formats[0]?.avgSpeaks ?? null,
    avgSpeaksFormat: formats[0]?.format ?? null,
    roundsJudged: judgeEntries.length,
    judging: tallyJudging(judgeEntries),
    formats,
    appearances: appearances.map(summarizeAppearance),
    history: collectEntries(appearances).map(({ topics, ...entry }) => entry),
  };
}
