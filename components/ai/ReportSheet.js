import { useController } from 'react-hook-form';
import { REPORT_REASON_LABELS } from '../../domain/ai/options.js';
import useSendReport from '../../hooks/ai/useSendReport';
import { Section, WrapRow } from '../layout';
import { Banner, Button, Chip, FormField, Sheet, Typography } from '../ui';

function ReasonField({ control }) {
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <Section title="What is wrong?">
      <WrapRow role="radiogroup" aria-label="What is wrong?">
        {Object.entries(REPORT_REASON_LABELS).map(([reason, label]) => (
          <Chip
            key={reason}
            role="radio"
            label={label}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </WrapRow>
      {fieldState.error && (
        <Typography role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </Typography>
      )}
    </Section>
  );
}

export default function ReportSheet({ title, outputId, form, onClose }) {
  const report = useSendReport();

  function finishReport() {
    form.reset();
    onClose();
  }
  const submitReport = form.handleSubmit((values) =>
    report.mutate({ ...values, outputId }, { onSuccess: finishReport }),
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Send report" isLoading={report.isPending} onPress={submitReport} />}
    >
      {report.isError && (
        <Banner tone="danger" icon="alert-circle-outline" message={report.error.message} />
      )}
      <ReasonField control={form.control} />
      <FormField
        multiline
        control={form.control}
        name="note"
        label="Note (optional)"
        hint="Whoever runs this server will see your note and the text you report."
      />
    </Sheet>
  );
}
