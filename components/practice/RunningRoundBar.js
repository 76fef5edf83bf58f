import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { isRoundActive } from '../../domain/timer/round.js';
import { useRound } from '../../hooks/practice/useRound';
import RoundBar from './RoundBar';

/** Shows the round in progress on the focused screen, unless that screen is the timer. */
export default function RunningRoundBar() {
  const navigation = useNavigation();
  const round = useRound();
  const isFocused = useIsFocused();
  const isTimerScreen = useRoute().name === 'PracticeTimer';
  if (!isRoundActive(round) || !isFocused || isTimerScreen) return null;

  const openTimer = () => navigation.navigate('PracticeTimer', undefined, { pop: true });
  return <RoundBar round={round} onPress={openTimer} />;
}
