import { MAX_TOPICS_PER_MOTION } from '../facets.js';
import { MOTION_KEYWORD_SETS } from './keywords/index.js';
import { LABEL_KEYWORDS } from './keywords/labels.js';
import { createKeywordIndex, rankTopics, scoreTopics } from './topicScores.js';

const SUBJECT_SEPARATOR = /[,;|/&]|\band\b/i;

const KEYWORD_INDEX = createKeywordIndex([LABEL_KEYWORDS, ...MOTION_KEYWORD_SETS]);

function findSubjectTopic(subject) {
  return rankTopics(scoreTopics(KEYWORD_INDEX, subject))[0];
}

/**
 * Returns up to three topics for a source's own `labels`, in the source's order. Each subject of a
 * label gives at most one topic, so "Economics and development" gives two and "Funny" none.
 */
export function mapTopicLabels(labels) {
  const subjects = labels.flatMap((label) => label.split(SUBJECT_SEPARATOR));
  const topics = subjects.map(findSubjectTopic).filter(Boolean);
  return [...new Set(topics)].slice(0, MAX_TOPICS_PER_MOTION);
}
