import { useQuery } from '@tanstack/react-query';
import { PAST_ROUNDS_QUERY_KEY } from '../../context/PracticeContext';
import { createRoundSummary } from '../../domain/timer/summary.js';
import {
  MAX_PAST_ROUND_COUNT,
  readPastRound,
  readPastRounds,
} from '../../services/practice/roundStorage';
import { useRound } from './useRound';

export function usePastRounds(limit = MAX_PAST_ROUND_COUNT) {
  return useQuery({
    queryKey: [...PAST_ROUNDS_QUERY_KEY, 'list', limit],
    queryFn: () => readPastRounds(limit),
  });
}

/** A query whose data is the summary, or null. A round that just finished needs no storage read. */
export function useRoundSummary(roundId) {
  const round = useRound();
  const query = useQuery({
    queryKey: [...PAST_ROUNDS_QUERY_KEY, 'summary', roundId],
    queryFn: () => readPastRound(roundId),
  });
  return round?.id === roundId && round.isFinished ? { data: createRoundSummary(round) } : query;
}
