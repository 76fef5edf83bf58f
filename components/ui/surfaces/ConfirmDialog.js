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
  const footer = (
    <ButtonRow>
      <Button variant="outline" label={cancelLabel} onPress={onCancel} />
      <Button
        variant={isDestructive ? 'danger' : 'main'}
        label={confirmLabel}
        onPress={onConfirm}
      />
    </ButtonRow>
  );
  return (
    <Dialog title={title} footer={footer} onClose={onCancel}>
      <Typography color="secondary">{message}</Typography>
    </Dialog>
  );
}
