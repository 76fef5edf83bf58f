import { useState } from 'react';
import { formatCount } from '../../../domain/display.js';
import { useSettleRecordRequest } from '../../../hooks/tracker/useRecordRequests';
import { Button, ConfirmDialog } from '../../ui';
import CorrectionForm from './CorrectionForm';
import RecordChecklist from './RecordChecklist';
import RequestSummary from './RequestSummary';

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
    message: "This can't be undone, even by a later import.",
    confirmLabel: 'Remove',
  };
}

export default function RequestDecision({ request, onEdit }) {
  const mutation = useSettleRecordRequest(request.id);
  const [personIds, setPersonIds] = useState([]);
  const [unconfirmedAction, setUnconfirmedAction] = useState(null);
  const isEditDisabled = personIds.length === 0 || mutation.isPending;
  const pendingAction = mutation.isPending ? mutation.variables.action : null;

  function settleRequest(action, correction) {
    setUnconfirmedAction(null);
    mutation.mutate({ action, personIds, ...correction });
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
          isLoading={pendingAction === 'remove'}
          onPress={() => setUnconfirmedAction('remove')}
        />
      ) : (
        <CorrectionForm
          disabled={isEditDisabled}
          isLoading={pendingAction === 'correct'}
          onEdit={onEdit}
          onSubmit={(correction) => settleRequest('correct', correction)}
        />
      )}
      <Button
        variant="outline"
        label="Close without a change"
        disabled={mutation.isPending}
        isLoading={pendingAction === 'close'}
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
