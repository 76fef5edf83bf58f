import { useRoundStore } from '../../../context/PracticeContext';
import { formatSummaryForCopy } from '../../../domain/timer/summary.js';
import useCopyText from '../../../hooks/useCopyText';
import { Button, ButtonRow } from '../../ui';
import DestructiveButton from '../DestructiveButton';

const DELETE_DIALOG = {
  title: 'Delete this round?',
  message: 'Its times will be removed from this device.',
  confirmLabel: 'Delete',
};

export default function SummaryActions({ summary, onDeleted }) {
  const store = useRoundStore();
  const copyText = useCopyText();

  function deleteRound() {
    onDeleted?.();
    store.deleteRound(summary.id);
  }
  return (
    <ButtonRow>
      <Button
        isCompact
        variant="outline"
        icon="copy-outline"
        label="Copy times"
        onPress={() => copyText(formatSummaryForCopy(summary), 'Times copied')}
      />
      <DestructiveButton
        isCompact
        icon="trash-outline"
        label="Delete round"
        dialog={DELETE_DIALOG}
        onConfirm={deleteRound}
      />
    </ButtonRow>
  );
}
