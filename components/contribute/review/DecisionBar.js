import { useState } from 'react';
import { ActionBar } from '../../layout';
import { Banner, Button, ButtonRow } from '../../ui';
import RejectionDialog from './RejectionDialog';

export default function DecisionBar({ decision, validationMessage, onApprove }) {
  const [isRejecting, setIsRejecting] = useState(false);
  // The invalid field may be scrolled out of view, so its message is repeated beside the button.
  const failureMessage = validationMessage ?? decision.error?.message;

  function toggleRejectionDialog() {
    if (decision.isError) decision.reset();
    setIsRejecting(!isRejecting);
  }

  return (
    <ActionBar>
      {failureMessage && !isRejecting && <Banner tone="danger" message={failureMessage} />}
      <ButtonRow>
        <Button
          variant="danger"
          label="Reject"
          icon="close"
          disabled={decision.isPending}
          onPress={toggleRejectionDialog}
        />
        <Button
          label="Approve"
          icon="checkmark"
          isLoading={decision.isPending && !isRejecting}
          onPress={onApprove}
        />
      </ButtonRow>
      <RejectionDialog isOpen={isRejecting} decision={decision} onClose={toggleRejectionDialog} />
    </ActionBar>
  );
}
