import { useState } from 'react';
import { useShowSnackbar } from '../../../context/SnackbarContext';
import { formatCount } from '../../../domain/display.js';
import { useSettleRecordRequest } from '../../../hooks/tracker/useRecordRequests';
import { Banner, Button, ConfirmDialog } from '../../ui';
import CorrectionForm from './CorrectionForm';
import RecordChecklist from './RecordChecklist';
import RequestSummary from './RequestSummary';

const SUCCESS_MESSAGES = {
  remove: 'Removed from the Tracker',
  correct: 'Correction saved',
  close: 'Request closed',
};

function describeConfirmation(action, recordCount) {
  if (action === 'close') {
    return {
      title: 'Close this request?',
      message: 'The request is deleted, and no record changes.',
      confirmLabel: 'Close request',
    };
  }
  return {
    title: `Remove ${formatCount(recordCount, 'record')}?`,
    message: "This can't be undone, and later imports will leave this person out.",
    confirmLabel: 'Remove',
  };
}

export default function RequestDecision({ request }) {
  const showSnackbar = useShowSnackbar();
  const mutation = useSettleRecordRequest(request.id);
  const [personIds, setPersonIds] = useState([]);
  const [unconfirmedAction, setUnconfirmedAction] = useState(null);
  const isEditDisabled = personIds.length === 0 || mutation.isPending;

  function settleRequest(action, correction) {
    setUnconfirmedAction(null);
    mutation.mutate(
      { action, personIds, ...correction },
      { onSuccess: () => showSnackbar({ message: SUCCESS_MESSAGES[action] }) },
    );
  }
  return (
    <>
      <RequestSummary request={request} />
      <RecordChecklist request={request} personIds={personIds} onChange={setPersonIds} />
      {request.kind === 'Removal' ? (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Remove from the Tracker"
          disabled={isEditDisabled}
          onPress={() => setUnconfirmedAction('remove')}
        />
      ) : (
        <CorrectionForm
          disabled={isEditDisabled}
          onSubmit={(correction) => settleRequest('correct', correction)}
        />
      )}
      {mutation.isError && <Banner tone="danger" message={mutation.error.message} />}
      <Button
        variant="outline"
        label="Close without a change"
        disabled={mutation.isPending}
        onPress={() => setUnconfirmedAction('close')}
      />
      {unconfirmedAction && (
        <ConfirmDialog
          isDestructive
          {...describeConfirmation(unconfirmedAction, personIds.length)}
          onConfirm={() => settleRequest(unconfirmedAction)}
          onCancel={() => setUnconfirmedAction(null)}
        />
      )}
    </>
  );
}
