import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLibraryDownload } from '../../context/LibraryContext';
import useDownloadSize from '../../hooks/library/useDownloadSize';
import useStoredSetting from '../../hooks/useStoredSetting';
import { CARD_GAP } from '../../styles/metrics';
import { Banner } from '../ui';
import DownloadStatus from './DownloadStatus';

const OFFER_ANSWERED_SETTING = {
  key: 'settings:downloadOfferAnswered',
  defaultValue: false,
  isValid: (value) => typeof value === 'boolean',
};

function DownloadNotice({ onAccept, onDismiss }) {
  const { copy, progress, failedStep } = useLibraryDownload();
  const size = useDownloadSize();
  if (copy) {
    return (
      <Banner
        tone="teal"
        icon="checkmark-circle-outline"
        message="The whole library now works offline."
        onDismiss={onDismiss}
      />
    );
  }
  if (progress !== null || failedStep) return <DownloadStatus onDismiss={onDismiss} />;
  return (
    <Banner
      icon="cloud-download-outline"
      message={size ? `Search offline (${size})` : 'Search offline'}
      action={{ label: 'Download', onPress: onAccept }}
      onDismiss={onDismiss}
    />
  );
}

/** Offers the library download, and follows it, until it succeeds or the user dismisses it. */
export default function DownloadOffer() {
  const { copy, isOpening, downloadCopy } = useLibraryDownload();
  const {
    value: isAnswered,
    setValue: setIsAnswered,
    isLoaded,
  } = useStoredSetting(OFFER_ANSWERED_SETTING);
  const [isAccepted, setIsAccepted] = useState(false);
  const isPending = isLoaded && !isOpening && !isAnswered;

  // Removing the copy later must not bring the offer back.
  useEffect(() => {
    if (copy && isPending) setIsAnswered(true);
  }, [copy, isPending, setIsAnswered]);

  function acceptOffer() {
    setIsAccepted(true);
    downloadCopy();
  }
  function dismissOffer() {
    setIsAccepted(false);
    setIsAnswered(true);
  }
  const isVisible = copy ? isAccepted : isPending;
  if (!isVisible) return null;
  return (
    <View style={styles.offer}>
      <DownloadNotice onAccept={acceptOffer} onDismiss={dismissOffer} />
    </View>
  );
}

const styles = StyleSheet.create({ offer: { marginTop: CARD_GAP } });
