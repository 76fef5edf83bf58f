import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { slotSchema } from '../../../domain/schemas/practice.js';
import { formatDuration } from '../../../domain/timer/durations.js';
import { Button, InlineConfirmation, RowGroup, Sheet, SwitchRow } from '../../ui';
import SlotFields from './SlotFields';

/** Edits one `slot`. `matchingCount` slots, this one included, can take its new times at once. */
export default function SlotSheet({
  title,
  slot,
  sides,
  matchingCount = 1,
  onSubmit,
  onRemove,
  onClose,
}) {
  const form = useForm({ defaultValues: slot, resolver: zodResolver(slotSchema) });
  const { isDirty } = form.formState;
  const [updatesMatching, setUpdatesMatching] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const submitSlot = form.handleSubmit((editedSlot) => onSubmit(editedSlot, { updatesMatching }));
  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setIsConfirmingClose(!isConfirmingClose) : onClose}
      footer={
        isConfirmingClose ? (
          <InlineConfirmation
            question="Discard your changes?"
            onConfirm={onClose}
            onCancel={() => setIsConfirmingClose(false)}
          />
        ) : (
          <Button icon="checkmark" label="Done" onPress={submitSlot} />
        )
      }
    >
      <SlotFields form={form} sides={sides}>
        {matchingCount > 1 && (
          <RowGroup>
            <SwitchRow
              icon="copy-outline"
              label={`Use these times for all ${matchingCount} speeches of ${formatDuration(slot.seconds)}`}
              isOn={updatesMatching}
              onChange={setUpdatesMatching}
            />
          </RowGroup>
        )}
      </SlotFields>
      {onRemove && (
        <Button
          isCompact
          variant="danger"
          icon="trash-outline"
          label="Remove speech"
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}
