export const LIBRARY_ROUTES = [
  { name: 'MotionDetail', path: 'motions/:motionId', title: 'Motion' },
  { name: 'Tournaments', path: 'tournaments', title: 'Tournaments' },
  { name: 'TournamentRounds', path: 'tournaments/:tournamentId', title: 'Tournament' },
  { name: 'DraftCheck', path: 'check', title: 'Has this been set?' },
  { name: 'NotFound', path: '*', title: 'Not found' },
];
