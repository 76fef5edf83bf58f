import ButtonRow from '../buttons/ButtonRow';
import Button from '../buttons/Button';
import Typography from '../text/Typography';
import Dialog from './Dialog';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}) {
  return (
    <Dialog title={title} onClose={onCancel}>
      <Typography color="secondary">{message}</Typography>
      <ButtonRow>
        <Button variant="outline" label={cancelLabel} onPress={onCancel} />
        <Button
          variant={isDestructive ? 'danger' : 'main'}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}
