import {
  FORMAT_LABELS,
  FORMATS,
  LEVELS,
  REGIONS,
  TOPICS,
  UNKNOWN_FACET_VALUE,
  WORDINGS,
} from '../../domain/facets.js';

const WORDING_LABELS = {
  would: 'Would',
  believes: 'Believes',
  regrets: 'Regrets',
  supports: 'Supports',
  opposes: 'Opposes',
  prefers: 'Prefers',
  actor: 'Actor',
};

function buildOptions(values, labels = {}) {
  return values.map((value) => ({ value, label: labels[value] ?? value }));
}

function buildOptionsWithUnknown(values) {
  return [...buildOptions(values), { value: UNKNOWN_FACET_VALUE, label: 'Not known' }];
}

/** The facets that have a chip of their own above the results. */
export const MAIN_FILTER_GROUPS = [
  {
    name: 'format',
    title: 'Format',
    options: buildOptions(FORMATS, { ...FORMAT_LABELS, Other: 'Other or not known' }),
  },
  { name: 'topic', title: 'Topic', options: buildOptionsWithUnknown(TOPICS) },
  { name: 'level', title: 'Level', options: buildOptionsWithUnknown(LEVELS) },
  { name: 'region', title: 'Region', options: buildOptionsWithUnknown(REGIONS) },
];

export const WORDING_FILTER_GROUP = {
  name: 'wording',
  title: 'Kind of wording',
  options: buildOptions(WORDINGS, WORDING_LABELS),
};

export const CONTENT_FILTER_OPTIONS = [
  { name: 'hasInfoslide', value: true, label: 'Has an infoslide' },
  { name: 'hasInfoslide', value: false, label: 'No infoslide' },
  { name: 'hasResults', value: true, label: 'Has results' },
  { name: 'hasVideo', value: true, label: 'Has a video' },
];
