import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { rejectionSchema } from '../../../domain/schemas/submissions.js';
import { Button, ButtonRow, Dialog, FormField } from '../../ui';

/** Stays mounted while closed, so that a typed reason survives an accidental dismissal. */
export default function RejectionDialog({ isOpen, decision, onClose }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { reason: '' },
  });
  if (!isOpen) return null;

  const buttons = (
    <ButtonRow>
      <Button variant="outline" label="Cancel" onPress={onClose} />
      <Button
        variant="danger"
        label="Reject tab"
        isLoading={decision.isPending}
        onPress={handleSubmit((body) => decision.mutate({ action: 'reject', body }))}
      />
    </ButtonRow>
  );
  return (
    <Dialog title="Reject this tab?" footer={buttons} onClose={onClose}>
      <FormField
        autoFocus
        multiline
        control={control}
        name="reason"
        label="Reason"
        hint="Everyone who is waiting on this tab will see it."
      />
    </Dialog>
  );
}
