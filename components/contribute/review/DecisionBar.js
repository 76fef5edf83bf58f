import { useState } from 'react';
import { ActionBar, ActionBarButton } from '../../layout';
import { ButtonRow } from '../../ui';
import RejectionDialog from './RejectionDialog';

export default function DecisionBar({ decision, onApprove }) {
  const [isRejecting, setIsRejecting] = useState(false);
  return (
    <ActionBar>
      <ButtonRow>
        <ActionBarButton
          variant="danger"
          label="Reject"
          disabled={decision.isPending}
          onPress={() => setIsRejecting(true)}
        />
        <ActionBarButton
          label="Approve"
          isLoading={decision.isPending && !isRejecting}
          onPress={onApprove}
        />
      </ButtonRow>
      <RejectionDialog
        isOpen={isRejecting && !decision.isSuccess}
        decision={decision}
        onClose={() => setIsRejecting(false)}
      />
    </ActionBar>
  );
}
