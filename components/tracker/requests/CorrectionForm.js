import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { correctionSchema } from '../../../domain/schemas/people.js';
import DiscardGuard from '../../navigation/DiscardGuard';
import { Button, FormField, Typography } from '../../ui';

export default function CorrectionForm({ disabled, onSubmit }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: { name: '', institution: '' },
  });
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
      <Button label="Save correction" disabled={disabled} onPress={handleSubmit(onSubmit)} />
      <DiscardGuard isActive={formState.isDirty} message="The correction hasn't been saved." />
    </>
  );
}
