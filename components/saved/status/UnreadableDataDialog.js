import useUnreadableData from '../../../hooks/saved/useUnreadableData';
import { Button, ButtonRow, Dialog, Typography } from '../../ui';

export default function UnreadableDataDialog({ onClose }) {
  const { exportData, discardData } = useUnreadableData();

  function confirmDiscard() {
    discardData();
    onClose();
  }
  return (
    <Dialog title="Unreadable list data" onClose={onClose}>
      <Typography color="secondary">
        It is damaged, or was saved by a newer version of Crossbench. Your other lists are fine. Try
        updating the app, or export the data to rescue its motions.
      </Typography>
      <Button icon="download-outline" label="Export the data" onPress={exportData} />
      <ButtonRow>
        <Button variant="outline" label="Keep it" onPress={onClose} />
        <Button variant="danger" label="Discard it" onPress={confirmDiscard} />
      </ButtonRow>
    </Dialog>
  );
}
