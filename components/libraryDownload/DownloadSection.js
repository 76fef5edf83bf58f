import { useState } from 'react';
import { useLibraryDownload } from '../../context/LibraryContext';
import { formatCount, formatDate, formatMegabytes, joinDetails } from '../../domain/display.js';
import useDownloadSize from '../../hooks/library/useDownloadSize';
import { Section } from '../layout';
import { Button, ConfirmDialog, Row, RowGroup } from '../ui';
import DownloadStatus from './DownloadStatus';

function DownloadRow({ onPress }) {
  const size = useDownloadSize();
  return (
    <RowGroup>
      <Row
        icon="cloud-download-outline"
        label="Download the library"
        description={joinDetails(['Search every motion with no signal', size])}
        onPress={onPress}
      />
    </RowGroup>
  );
}

function CopyRow({ copy: { motionCount, byteCount, updatedAt }, onRemove }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="cloud-done-outline"
          iconColor="teal"
          label="Library downloaded"
          description={joinDetails([
            `${formatCount(motionCount, 'motion')} as of ${formatDate(updatedAt)}`,
            `${formatMegabytes(byteCount)} on this device`,
          ])}
          trailing={
            <Button
              isCompact
              variant="plain"
              label="Remove"
              aria-label="Remove the downloaded library"
              onPress={() => setIsConfirming(true)}
            />
          }
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Remove the downloaded library?"
          message="Searching will need a connection again. Your saved lists stay."
          confirmLabel="Remove"
          onConfirm={onRemove}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export default function DownloadSection() {
  const { copy, progress, failedStep, downloadCopy, removeCopy } = useLibraryDownload();
  return (
    <Section title="Offline">
      {copy && <CopyRow copy={copy} onRemove={removeCopy} />}
      {!copy && progress === null && !failedStep && <DownloadRow onPress={downloadCopy} />}
      <DownloadStatus />
    </Section>
  );
}
