const FIXED_TOURNAMENT = {
  id: '1',
  name: 'Saltmarsh Open',
  year: 2025,
  region: 'Europe',
  format: 'BP',
  level: 'Open',
  motionCount: 2,
};

const { id: tournamentId, name: tournamentName, year, region, format, level } = FIXED_TOURNAMENT;
const TOURNAMENT_FIELDS = {
  tournamentId,
  tournamentName,
  year,
  region,
  format,
  level,
  source: 'Tab',
};

export const FIXED_MOTIONS = [
  {
    ...TOURNAMENT_FIELDS,
    id: '1',
    text: 'THW fund small nuclear reactors for remote towns',
    infoslide: 'A small reactor is built in a factory and shipped whole.',
    roundLabel: 'Round 1',
    roundOrder: 1,
    topicTypes: ['Environment'],
  },
  {
    ...TOURNAMENT_FIELDS,
    id: '2',
    text: 'THR the decline of the village shop',
    infoslide: null,
    roundLabel: 'Grand Final',
    roundOrder: 2,
    topicTypes: ['Economics'],
  },
];

const buildPage = (items) => ({ items, total: items.length, page: 1, size: 30, highlight: null });

/** Replies of the library's routes, keyed by method and path. */
export const FIXED_LIBRARY_ROUTES = {
  'GET /motions': () => buildPage(FIXED_MOTIONS),
  'GET /motions/random': ({ query }) => ({ ...buildPage(FIXED_MOTIONS), seed: query.seed }),
  'GET /tournaments': () => buildPage([FIXED_TOURNAMENT]),
  'GET /tournaments/1/rounds': () => ({
    tournament: FIXED_TOURNAMENT,
    items: FIXED_MOTIONS.map((motion) => ({ label: motion.roundLabel, motions: [motion] })),
  }),
  ...Object.fromEntries(FIXED_MOTIONS.map((motion) => [`GET /motions/${motion.id}`, () => motion])),
};
