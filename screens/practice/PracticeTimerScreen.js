import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Page, ScrollContent } from '../../components/layout';
import TimerPage from '../../components/practice/timer/TimerPage';
import { EmptyState, Skeleton } from '../../components/ui';
import { isRoundActive } from '../../domain/timer/round.js';
import useOpenSetup from '../../hooks/practice/setup/useOpenSetup';
import { useIsRoundLoaded, useRound } from '../../hooks/practice/useRound';

export default function PracticeTimerScreen({ navigation }) {
  const round = useRound();
  const isLoaded = useIsRoundLoaded();
  const openSetup = useOpenSetup();
  const isFocused = useIsFocused();
  const finishedRoundId = isFocused && round?.isFinished ? round.id : null;

  useEffect(() => {
    if (finishedRoundId) navigation.replace('PracticeSummary', { roundId: finishedRoundId });
  }, [finishedRoundId, navigation]);

  if (isRoundActive(round)) return <TimerPage round={round} />;
  return (
    <Page title="Timer">
      <ScrollContent>
        {isLoaded && !round ? (
          <EmptyState
            icon="timer-outline"
            title="No round in progress"
            message="Pick a format and a motion, then start the clock."
            action={{ label: 'Set up a round', onPress: openSetup }}
          />
        ) : (
          <Skeleton cardCount={2} />
        )}
      </ScrollContent>
    </Page>
  );
}
