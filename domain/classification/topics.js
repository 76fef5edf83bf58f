import { MAX_TOPICS_PER_MOTION } from '../facets.js';
import { MOTION_KEYWORD_SETS } from './keywords/index.js';
import { createKeywordIndex, KEYWORD_WEIGHTS, rankTopics, scoreTopics } from './topicScores.js';

// An infoslide is long and mentions much in passing, so its keywords count for less.
const INFOSLIDE_WEIGHT = 0.4;
const MIN_SHARE_OF_BEST_SCORE = 1 / 3;

// Built on first use, which most commands never reach.
let keywordIndex;

function scoreMotion(text, infoslide) {
  keywordIndex ??= createKeywordIndex(MOTION_KEYWORD_SETS);
  const scores = scoreTopics(keywordIndex, text);
  const isTextDecisive = Math.max(...scores.values()) >= KEYWORD_WEIGHTS.strong;
  if (isTextDecisive || !infoslide) return scores;

  for (const [topic, score] of scoreTopics(keywordIndex, infoslide)) {
    scores.set(topic, (scores.get(topic) ?? 0) + score * INFOSLIDE_WEIGHT);
  }
  return scores;
}

/** Returns up to three topics for an English motion, best first. `infoslide` is optional. */
export function classifyTopics(text, infoslide) {
  const scores = scoreMotion(text, infoslide);
  if (scores.size === 0) return [];

  const [bestTopic, ...otherTopics] = rankTopics(scores);
  const minScore = Math.max(
    KEYWORD_WEIGHTS.medium,
    scores.get(bestTopic) * MIN_SHARE_OF_BEST_SCORE,
  );
  const supportedTopics = otherTopics.filter((topic) => scores.get(topic) >= minScore);
  return [bestTopic, ...supportedTopics].slice(0, MAX_TOPICS_PER_MOTION);
}
