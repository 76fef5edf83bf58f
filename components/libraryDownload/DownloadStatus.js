import { useLibraryDownload } from '../../context/LibraryContext';
import { joinDetails } from '../../domain/display.js';
import useDownloadSize from '../../hooks/library/useDownloadSize';
import { Banner, Card, ProgressBar, Typography } from '../ui';

const FAILURE_MESSAGES = {
  open: "This device's copy of the library is damaged. Download it again.",
  download: "The library didn't finish downloading. Check your connection.",
  versionCheck: 'Update Crossbench to download the latest library.',
  store: "There isn't enough space on this device for the latest library.",
};

function DownloadProgress({ progress }) {
  const size = useDownloadSize();
  const title = progress < 1 ? joinDetails(['Downloading the library', size]) : 'Preparing search…';
  return (
    <Card>
      <Typography variant="chip">{title}</Typography>
      <ProgressBar label="Library download" fraction={progress} />
    </Card>
  );
}

/** Shows a download's progress or its failure. */
export default function DownloadStatus({ onDismiss }) {
  const { progress, failedStep, downloadCopy } = useLibraryDownload();
  if (progress !== null) return <DownloadProgress progress={progress} />;
  if (!failedStep) return null;
  const canRetry = failedStep !== 'versionCheck';
  return (
    <Banner
      tone="danger"
      message={FAILURE_MESSAGES[failedStep]}
      action={canRetry && { label: 'Retry', onPress: downloadCopy }}
      onDismiss={onDismiss}
    />
  );
}
