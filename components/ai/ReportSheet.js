import { REPORT_REASON_LABELS } from '../../domain/ai/options.js';
import useSendReport from '../../hooks/ai/useSendReport';
import useShowFormError from '../../hooks/useShowFormError';
import { Button, ChoiceField, FormField, Sheet } from '../ui';

const REASON_OPTIONS = Object.entries(REPORT_REASON_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export default function ReportSheet({ outputId, form, onClose }) {
  const report = useSendReport();
  const showFormError = useShowFormError();

  function finishReport() {
    form.reset();
    onClose();
  }
  const submitReport = form.handleSubmit(
    (values) => report.mutate({ ...values, outputId }, { onSuccess: finishReport }),
    showFormError,
  );
  return (
    <Sheet
      title="Report"
      onClose={onClose}
      footer={<Button label="Send report" isLoading={report.isPending} onPress={submitReport} />}
    >
      <ChoiceField
        control={form.control}
        name="reason"
        label="What is wrong?"
        options={REASON_OPTIONS}
      />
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
