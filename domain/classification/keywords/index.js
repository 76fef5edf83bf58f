import { CULTURE_KEYWORDS } from './culture.js';
import { ECONOMY_KEYWORDS } from './economy.js';
import { GOVERNMENT_KEYWORDS } from './government.js';
import { INTERNATIONAL_KEYWORDS } from './international.js';
import { SCIENCE_KEYWORDS } from './science.js';
import { SOCIETY_KEYWORDS } from './society.js';

/**
 * Each set maps topics to comma-separated phrases. A strong phrase names the topic on its own, a
 * medium one usually points to it, and a weak one decides only when nothing else does.
 * Phrases are matched as terms, so plurals and American spellings need no entry.
 */
export const MOTION_KEYWORD_SETS = [
  CULTURE_KEYWORDS,
  ECONOMY_KEYWORDS,
  GOVERNMENT_KEYWORDS,
  INTERNATIONAL_KEYWORDS,
  SCIENCE_KEYWORDS,
  SOCIETY_KEYWORDS,
];
