import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { listDetailsSchema } from '../../domain/schemas/lists.js';
import { Button, ButtonRow, Dialog, FormField, InlineConfirmation } from '../ui';

/** Asks for the name and description of `list`, or of a new list when there is none. */
export default function ListFormDialog({ list, onSubmit, onClose }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(listDetailsSchema),
    defaultValues: { name: list?.name ?? '', description: list?.description ?? '' },
  });
  const title = list ? 'Edit list' : 'New list';
  const submitForm = handleSubmit((details) => onSubmit(details));
  const requestClose = formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  if (isConfirmingDiscard) {
    const resumeEditing = () => setIsConfirmingDiscard(false);
    return (
      <Dialog title={title} onClose={resumeEditing}>
        <InlineConfirmation onConfirm={onClose} onCancel={resumeEditing} />
      </Dialog>
    );
  }
  const footer = (
    <ButtonRow>
      <Button variant="outline" label="Cancel" onPress={requestClose} />
      <Button label={list ? 'Save' : 'Create'} onPress={submitForm} />
    </ButtonRow>
  );
  return (
    <Dialog title={title} footer={footer} onClose={requestClose}>
      <FormField
        autoFocus
        control={control}
        name="name"
        label="List name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormField multiline control={control} name="description" label="Description (optional)" />
    </Dialog>
  );
}
