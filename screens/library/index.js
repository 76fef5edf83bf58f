export { default as DraftCheckScreen } from './DraftCheckScreen';
export { default as MotionDetailScreen } from './MotionDetailScreen';
export { default as NotFoundScreen } from './NotFoundScreen';
export { default as TournamentRoundsScreen } from './TournamentRoundsScreen';
export { default as TournamentsScreen } from './TournamentsScreen';
