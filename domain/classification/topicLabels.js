import { MAX_TOPICS_PER_MOTION } from '../facets.js';
import { MOTION_KEYWORD_SETS } from './keywords/index.js';
import { LABEL_KEYWORDS } from './keywords/labels.js';
import { createKeywordIndex, rankTopics, scoreTopics } from './topicScores.js';

const SUBJECT_SEPARATOR = /[,;|/&]|\band\b/i;

// Built on first use, because most sources have no labels.
let keywordIndex;

function findSubjectTopic(subject) {
  keywordIndex ??= createKeywordIndex([LABEL_KEYWORDS, ...MOTION_KEYWORD_SETS]);
  return rankTopics(scoreTopics(keywordIndex, subject))[0];
}

/**
 * Returns up to three topics for a source's own `labels`, in the source's order. Each subject of a
 * label gives at most one topic, so "Economics and development" gives two and "Funny" none.
 */
export function mapTopicLabels(labels) {
  const subjects = labels.flatMap((label) => label.split(SUBJECT_SEPARATOR)).filter(Boolean);
  const topics = subjects.map(findSubjectTopic).filter(Boolean);
  return [...new Set(topics)].slice(0, MAX_TOPICS_PER_MOTION);
}
