import { useState } from 'react';
import { useLibraryDownload } from '../../context/LibraryContext';
import { joinDetails } from '../../domain/display.js';
import useDownloadSize from '../../hooks/library/useDownloadSize';
import useStoredSetting from '../../hooks/useStoredSetting';
import { Banner } from '../ui';
import DownloadStatus from './DownloadStatus';

const OFFER_ANSWERED_SETTING = {
  key: 'settings:downloadOfferAnswered',
  defaultValue: false,
  isValid: (value) => typeof value === 'boolean',
};

function OfferBanner({ onAccept, onDismiss }) {
  const size = useDownloadSize();
  return (
    <Banner
      icon="cloud-download-outline"
      message={joinDetails(['Search offline', size])}
      action={{ label: 'Download', onPress: onAccept }}
      onDismiss={onDismiss}
    />
  );
}

/** Offers the library download until the user answers, then follows that download to its end. */
export default function DownloadOffer() {
  const { copy, isOpening, downloadCopy } = useLibraryDownload();
  const {
    value: isAnswered,
    setValue: setIsAnswered,
    isLoaded,
  } = useStoredSetting(OFFER_ANSWERED_SETTING);
  const [isAccepted, setIsAccepted] = useState(false);

  function acceptOffer() {
    setIsAccepted(true);
    setIsAnswered(true);
    downloadCopy();
  }
  if (isAccepted && !copy) return <DownloadStatus />;
  if (isAccepted) {
    return (
      <Banner
        tone="teal"
        icon="checkmark-circle-outline"
        message="The whole library now works offline."
        onDismiss={() => setIsAccepted(false)}
      />
    );
  }
  if (!isLoaded || isOpening || isAnswered || copy) return null;
  return <OfferBanner onAccept={acceptOffer} onDismiss={() => setIsAnswered(true)} />;
}
