import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { rejectionSchema } from '../../../domain/schemas/submissions.js';
import { Banner, Button, ButtonRow, Dialog, FormField } from '../../ui';

/** Stays mounted while closed, so that a typed reason survives an accidental dismissal. */
export default function RejectionDialog({ isOpen, decision, onClose }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { reason: '' },
  });
  if (!isOpen) return null;
  return (
    <Dialog title="Reject this tab?" onClose={onClose}>
      <FormField
        autoFocus
        multiline
        control={control}
        name="reason"
        label="Reason"
        hint="Everyone who is waiting on this tab will see it."
      />
      {decision.isError && <Banner tone="danger" message={decision.error.message} />}
      <ButtonRow>
        <Button variant="outline" label="Cancel" onPress={onClose} />
        <Button
          variant="danger"
          label="Reject tab"
          isLoading={decision.isPending}
          onPress={handleSubmit((body) => decision.mutate({ action: 'reject', body }))}
        />
      </ButtonRow>
    </Dialog>
  );
}
