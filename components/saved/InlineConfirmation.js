import { Button, ButtonRow, Typography } from '../ui';

/** Confirms a destructive action inside a sheet or dialog, without stacking a second modal. */
export default function InlineConfirmation({
  question = 'Discard what you typed?',
  confirmLabel = 'Discard',
  cancelLabel = 'Keep editing',
  onConfirm,
  onCancel,
}) {
  return (
    <>
      <Typography role="alert" variant="label">
        {question}
      </Typography>
      <ButtonRow>
        <Button variant="outline" label={cancelLabel} onPress={onCancel} />
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      </ButtonRow>
    </>
  );
}
