import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRoundStore } from '../../../context/PracticeContext';
import { isRoundActive } from '../../../domain/timer/round.js';
import useNotificationPermission from '../../../hooks/notifications/useNotificationPermission';
import { useRoundValue } from '../../../hooks/practice/useRound';
import useIsShortWindow from '../../../hooks/layout/useIsShortWindow';
import { BELL_CHANNELS } from '../../../services/practice/bells/bellChannels';
import { MAX_PINNED_FONT_SCALE } from '../../../styles/typeScale';
import { Page } from '../../layout';
import { Button, ConfirmDialog } from '../../ui';

/** The page whose Start button opens the timer with `setup`. It asks before replacing a round. */
export default function SetupPage({ setup, onStarted, children }) {
  const navigation = useNavigation();
  const store = useRoundStore();
  const isShort = useIsShortWindow();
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

  const buttonProps = hasActiveRound
    ? {
        label: 'New round',
        variant: 'outline',
        isCompact: true,
        onPress: () => setIsConfirming(true),
      }
    : { label: 'Start', onPress: startRound };
  const titleBarButton = (
    <Button
      isCompact
      icon="play"
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      style={styles.titleBarButton}
      {...buttonProps}
    />
  );
  // In a short window, a footer would leave too little room for the form.
  return (
    <Page
      title="Practice"
      actions={isShort && titleBarButton}
      footer={!isShort && <Button icon="play" {...buttonProps} />}
    >
      {children}
      {isConfirming && (
        <ConfirmDialog
          title="End the round in progress?"
          message="Its times so far will be kept under Past rounds."
          confirmLabel="End and start"
          onConfirm={startRound}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  titleBarButton: { minWidth: 160, marginVertical: 4, marginRight: 10 },
});
