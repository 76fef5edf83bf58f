export const PRACTICE_ROUTES = [
  { name: 'PracticeTimer', path: 'practice/timer', title: 'Timer' },
  { name: 'PastRounds', path: 'practice/rounds', title: 'Past rounds' },
  { name: 'PracticeSummary', path: 'practice/rounds/:roundId', title: 'Summary' },
  { name: 'PracticeFormats', path: 'practice/formats', title: 'Formats' },
  { name: 'FormatEditor', path: 'practice/formats/:formatId', title: 'Edit format' },
];
