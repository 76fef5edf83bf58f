import { TOPICS } from '../facets.js';
import { sumNumbers } from '../numbers.js';
import { BP_POSITION_NAMES } from '../positions.js';
import { BP_POINTS, isLoss, isWin, RESULTS } from './results.js';
import { tallyDebates } from './tally.js';

const POSITIONS = [...Object.keys(BP_POSITION_NAMES), 'Government', 'Opposition'];
const MIN_RELIABLE_ROUND_COUNT = 3;

/** Returns results from 0 to 1: the share of the points on offer in BP, or else the win rate. */
export function getSuccessRate({ pointsPerRound, wins, losses }) {
  if (pointsPerRound !== null) return pointsPerRound / BP_POINTS.get(RESULTS.first);
  return wins + losses > 0 ? wins / (wins + losses) : null;
}

function buildBreakdown(entries, names, isInGroup) {
  const decidedEntries = entries.filter(
    (entry) => entry.hasParticipated && (isWin(entry) || isLoss(entry)),
  );
  return names.flatMap((name) => {
    const group = decidedEntries.filter((entry) => isInGroup(entry, name));
    if (group.length === 0) return [];
    const { wins, losses, pointsPerRound, avgSpeaks } = tallyDebates(group);
    return { name, rounds: group.length, wins, losses, pointsPerRound, avgSpeaks };
  });
}

export function buildPositionBreakdown(entries) {
  return buildBreakdown(entries, POSITIONS, (entry, position) => entry.position === position);
}

/** Returns the topics from strongest to weakest. A round counts under each topic of its motion. */
export function buildTopicBreakdown(entries) {
  return buildBreakdown(entries, TOPICS, (entry, topic) => entry.topics.includes(topic)).sort(
    (left, right) =>
      getSuccessRate(right) - getSuccessRate(left) || right.avgSpeaks - left.avgSpeaks,
  );
}

function calculateOverallRate(topics) {
  const roundCount = sumNumbers(topics.map(({ rounds }) => rounds));
  return sumNumbers(topics.map((topic) => getSuccessRate(topic) * topic.rounds)) / roundCount;
}

/** One bad round is weak evidence, so a below-average topic with several rounds takes priority. */
export function findWeakestTopic(topicBreakdown) {
  if (topicBreakdown.length < 2) return null;
  const overallRate = calculateOverallRate(topicBreakdown);
  const reliablyWeakTopics = topicBreakdown.filter(
    (topic) => topic.rounds >= MIN_RELIABLE_ROUND_COUNT && getSuccessRate(topic) < overallRate,
  );
  return (reliablyWeakTopics.at(-1) ?? topicBreakdown.at(-1)).name;
}
