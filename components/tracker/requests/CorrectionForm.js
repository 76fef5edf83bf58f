import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { correctionSchema } from '../../../domain/schemas/people.js';
import DiscardGuard from '../../navigation/DiscardGuard';
import { Button, FormField, Typography } from '../../ui';

export default function CorrectionForm({ disabled, isLoading, onEdit, onSubmit }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: { name: '', institution: '' },
  });
  const { isDirty } = formState;
  useEffect(() => {
    if (isDirty) onEdit?.();
  }, [isDirty, onEdit]);
  return (
    <>
      <FormField control={control} name="name" label="Correct name" autoCapitalize="words" />
      <FormField
        control={control}
        name="institution"
        label="Correct institution"
        autoCapitalize="words"
      />
      <Typography variant="caption" color="faint">
        An empty field changes nothing. To merge or split records, give their numbers to whoever
        runs this server.
      </Typography>
      <Button
        label="Save correction"
        disabled={disabled}
        isLoading={isLoading}
        onPress={handleSubmit(onSubmit)}
      />
      <DiscardGuard isActive={isDirty} message="The correction hasn't been saved." />
    </>
  );
}
