import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that opens a round's motion, or the round when the room's motion is unknown. */
export default function useOpenRound() {
  const navigation = useNavigation();
  return ({ motionId, tournamentId, roundLabel }) =>
    navigation.dispatch(
      motionId
        ? StackActions.push('MotionDetail', { motionId })
        : StackActions.push('TournamentRounds', { tournamentId, round: roundLabel }),
    );
}
