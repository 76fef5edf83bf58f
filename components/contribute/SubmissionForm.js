import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { submissionSchema } from '../../domain/schemas/submissions.js';
import { useSubmitTab } from '../../hooks/contribute/useSubmissions';
import DiscardGuard from '../navigation/DiscardGuard';
import { Banner, Button, Card, FormField, Typography } from '../ui';
import RefusalOptions from './RefusalOptions';

export default function SubmissionForm() {
  const showSnackbar = useShowSnackbar();
  const submission = useSubmitTab({ onSuccess: handleSuccess, onError: handleError });
  const { control, formState, handleSubmit, reset, setError, setFocus, setValue } = useForm({
    resolver: zodResolver(submissionSchema),
    defaultValues: { url: '', tournamentName: '', note: '' },
  });
  const { errors, isDirty } = formState;

  function handleSuccess() {
    Keyboard.dismiss();
    reset();
    showSnackbar({ message: 'Thank you. The tab has been sent for review.' });
  }

  function handleError({ details, message }) {
    if (!details.field) return;
    // The focus scrolls the error into view, but the keyboard would cover a list of choices.
    setError(details.field, { type: 'server', message }, { shouldFocus: !details.choices });
  }

  const submitForm = handleSubmit(submission.mutate, submission.reset);

  function submitChosenUrl(url) {
    setValue('url', url, { shouldDirty: true });
    submitForm();
  }

  return (
    <Card variant="hero">
      <View style={styles.introduction}>
        <Typography role="heading" aria-level={2} variant="title">
          Add a tournament
        </Typography>
        <Typography color="secondary">
          Paste a link to its Tabbycat tab. Once a moderator has checked it, its motions and results
          join Crossbench.
        </Typography>
      </View>
      <FormField
        control={control}
        name="url"
        label="Tab URL"
        placeholder="https://"
        hint="Any page of the tab will do. A private link's key is never sent."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('tournamentName')}
      />
      {submission.isError && errors.url?.type === 'server' && (
        <RefusalOptions error={submission.error} onChooseUrl={submitChosenUrl} />
      )}
      <FormField
        control={control}
        name="tournamentName"
        label="Tournament name (optional)"
        hint="With its year, if you know it."
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('note')}
      />
      <FormField
        multiline
        control={control}
        name="note"
        label="Note to the moderator (optional)"
        style={styles.note}
      />
      {submission.isError && !submission.error.details.field && (
        <Banner tone="danger" message={submission.error.message} />
      )}
      <Button
        label="Submit"
        icon="paper-plane"
        isLoading={submission.isPending}
        onPress={submitForm}
      />
      <DiscardGuard isActive={isDirty} message="This tab has not been sent yet." />
    </Card>
  );
}

const styles = StyleSheet.create({ introduction: { gap: 6 }, note: { minHeight: 76 } });
