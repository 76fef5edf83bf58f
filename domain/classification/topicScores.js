import { createPhraseIndex, findPhraseValues } from './phraseIndex.js';

export const KEYWORD_WEIGHTS = { strong: 5, medium: 3, weak: 1 };

// Keywords of the earlier topics usually name a motion's subject, and those of the later its setting.
const TIE_BREAK_ORDER = [
  'Religion',
  'Sport',
  'Gender & Sexuality',
  'Environment',
  'Media',
  'International Relations',
  'Economics',
  'War & Security',
  'Rights & Minorities',
  'Politics',
  'Law & Justice',
  'Education',
  'Development',
  'Arts & Culture',
  'Philosophy',
  'Health',
  'Social Policy',
  'Business & Work',
  'Family & Relationships',
  'Science & Technology',
];

/** Indexes `keywordSets`, each of the form { [topic]: { strong, medium, weak } }. */
export function createKeywordIndex(keywordSets) {
  const entries = [];
  for (const [topic, keywords] of keywordSets.flatMap(Object.entries)) {
    for (const [strength, phrases] of Object.entries(keywords)) {
      entries.push([{ topic, weight: KEYWORD_WEIGHTS[strength] }, phrases]);
    }
  }
  return createPhraseIndex(entries);
}

/** Returns a Map from each topic to the total weight of its keywords in `text`. */
export function scoreTopics(keywordIndex, text) {
  const scores = new Map();
  for (const { topic, weight } of findPhraseValues(keywordIndex, text)) {
    scores.set(topic, (scores.get(topic) ?? 0) + weight);
  }
  return scores;
}

/** Returns the topics of `scores`, highest first. */
export function rankTopics(scores) {
  return [...scores.keys()].sort(
    (first, second) =>
      scores.get(second) - scores.get(first) ||
      TIE_BREAK_ORDER.indexOf(first) - TIE_BREAK_ORDER.indexOf(second),
  );
}
