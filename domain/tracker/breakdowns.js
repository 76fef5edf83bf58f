import { TOPICS } from '../facets.js';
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

/** One bad round is weak evidence, so topics with several rounds are compared when there are two. */
export function findWeakestTopic(topicBreakdown) {
  const reliableTopics = topicBreakdown.filter(({ rounds }) => rounds >= MIN_RELIABLE_ROUND_COUNT);
  const topics = reliableTopics.length > 1 ? reliableTopics : topicBreakdown;
  return topics.length > 1 ? topics.at(-1).name : null;
}
