import { useState } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../../styles/createThemedStyles';
import { CONTENT_COLUMN } from '../../../styles/metrics';
import { Banner, Button, ButtonRow } from '../../ui';
import RejectionDialog from './RejectionDialog';

export default function DecisionBar({ decision, validationMessage, onApprove }) {
  const styles = useStyles();
  const [isRejecting, setIsRejecting] = useState(false);
  // The invalid field may be scrolled out of view, so its message is repeated beside the button.
  const failureMessage = validationMessage ?? decision.error?.message;

  function toggleRejectionDialog() {
    if (decision.isError) decision.reset();
    setIsRejecting(!isRejecting);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        {failureMessage && !isRejecting && (
          <Banner tone="danger" icon="alert-circle-outline" message={failureMessage} />
        )}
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
      </View>
      <RejectionDialog isOpen={isRejecting} decision={decision} onClose={toggleRejectionDialog} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline },
  content: { ...CONTENT_COLUMN, gap: 8, paddingVertical: 10 },
}));
