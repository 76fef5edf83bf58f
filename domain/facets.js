export const FORMATS = ['BP', 'AsiansAustrals', 'WorldSchools', 'CP', 'Other'];

export const FORMAT_LABELS = {
  BP: 'BP',
  AsiansAustrals: 'Asians/Australs',
  WorldSchools: 'World Schools',
  CP: 'CP',
  Other: 'Other',
};

export const LEVELS = ['School', 'University', 'Open', 'Novice'];

export const REGIONS = [
  'International',
  'Africa',
  'Asia',
  'Europe',
  'Latin America',
  'Middle East',
  'North America',
  'Oceania',
  'UK & Ireland',
];

export const TOPICS = [
  'Arts & Culture',
  'Business & Work',
  'Development',
  'Economics',
  'Education',
  'Environment',
  'Family & Relationships',
  'Gender & Sexuality',
  'Health',
  'International Relations',
  'Law & Justice',
  'Media',
  'Philosophy',
  'Politics',
  'Religion',
  'Rights & Minorities',
  'Science & Technology',
  'Social Policy',
  'Sport',
  'War & Security',
];

export const MAX_TOPICS_PER_MOTION = 3;

/** The filter value that selects motions with no level, region or topic. */
export const UNKNOWN_FACET_VALUE = 'Unknown';

export const WORDINGS = ['would', 'believes', 'regrets', 'supports', 'opposes', 'prefers', 'actor'];
