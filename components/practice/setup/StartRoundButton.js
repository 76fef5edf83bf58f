import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRoundStore } from '../../../context/PracticeContext';
import { isRoundActive } from '../../../domain/timer/round.js';
import { useRoundValue } from '../../../hooks/practice/useRound';
import useNotificationPermission from '../../../hooks/notifications/useNotificationPermission';
import { BELL_CHANNELS } from '../../../services/practice/bells/bellChannels';
import { Button, ConfirmDialog } from '../../ui';

/** Starts a round from `setup` and opens the timer. It asks before replacing a round in progress. */
export default function StartRoundButton({ setup, isCompact, onStarted }) {
  const navigation = useNavigation();
  const store = useRoundStore();
  const hasActiveRound = useRoundValue(isRoundActive);
  const { permission, requestPermission } = useNotificationPermission();
  const [isConfirming, setIsConfirming] = useState(false);

  async function startRound() {
    setIsConfirming(false);
    // The system prompt comes first, so that it takes no time from the round.
    if (permission === 'requestable') await requestPermission(BELL_CHANNELS);
    store.startRound(setup);
    navigation.navigate('PracticeTimer');
    onStarted();
  }

  if (!hasActiveRound)
    return <Button isCompact={isCompact} icon="play" label="Start" onPress={startRound} />;
  return (
    <>
      <Button
        isCompact
        variant="outline"
        icon="play"
        label="Start a new round"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="End the round in progress?"
          message="Its times so far will be kept under Past rounds."
          confirmLabel="End and start"
          onConfirm={startRound}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
