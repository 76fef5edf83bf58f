import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { recordRequestSchema } from '../../../domain/schemas/people.js';
import DiscardGuard from '../../navigation/DiscardGuard';
import { Banner, Button, FormField, SegmentedControl, Typography } from '../../ui';

const KIND_OPTIONS = [
  { value: 'Correction', label: 'Correct it' },
  { value: 'Removal', label: 'Remove it' },
];
const DETAILS_FIELDS = {
  Correction: {
    label: 'What should change?',
    hint: 'Such as a misspelt name, or a tournament that belongs to someone else.',
  },
  Removal: {
    label: 'Institution or tournaments (optional)',
    hint: 'Tells your record from others with the same name. Once removed, it stays removed.',
  },
};

/** `name` and `personId` are those of the profile that opened the form, if any. */
export default function RecordRequestForm({ name = '', personId, mutation }) {
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(recordRequestSchema),
    defaultValues: { kind: 'Correction', name, details: '', email: '' },
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const hasTypedText = Object.keys(formState.dirtyFields).some((field) => field !== 'kind');
  const submitRequest = handleSubmit((values) => mutation.mutate({ ...values, personId }));
  return (
    <>
      <Typography color="secondary">
        The Tracker shows results from public tournament tabs. If a record is about you, you can
        have it corrected or removed. It&apos;s free, and you don&apos;t need an account.
      </Typography>
      <SegmentedControl
        label="What should happen to the record"
        options={KIND_OPTIONS}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormField
        control={control}
        name="name"
        label="Name on the record"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('details')}
      />
      <FormField multiline control={control} name="details" {...DETAILS_FIELDS[kindField.value]} />
      <FormField
        control={control}
        name="email"
        label="Email address (optional)"
        hint="Only so that a moderator can write back."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
      {mutation.isError && <Banner tone="danger" message={mutation.error.message} />}
      <Button label="Send request" isLoading={mutation.isPending} onPress={submitRequest} />
      <DiscardGuard isActive={hasTypedText} message="Your request hasn't been sent." />
    </>
  );
}
