import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { MAX_SLOT_COUNT } from '../../../domain/schemas/practice.js';
import { describeSlot } from '../../../domain/timer/durations.js';
import {
  countMatchingSlots,
  createNextSlot,
  replaceSlot,
} from '../../../domain/timer/formats/slotEdits.js';
import { createUuid } from '../../../services/createUuid';
import { Section } from '../../layout';
import { Banner, Button, IconButton, Row, RowGroup } from '../../ui';
import RowWithActions from './RowWithActions';
import SlotSheet from './SlotSheet';

/**
 * Edits, reorders, adds and removes the `slots` of a format form. Rows use `slot.key`, because
 * useFieldArray's ids change on `replace`, which would remount the focused row.
 */
export default function SlotListEditor({ control, sides }) {
  const { append, move, remove, replace } = useFieldArray({ control, name: 'slots' });
  const slots = useWatch({ control, name: 'slots' });
  const [editedIndex, setEditedIndex] = useState(null);
  const [isAdding, setIsAdding] = useState(false);

  function addSlot(slot) {
    setIsAdding(false);
    append({ ...slot, key: createUuid() });
  }
  function updateSlot(slot, options) {
    setEditedIndex(null);
    replace(replaceSlot(slots, editedIndex, slot, options));
  }
  function removeSlot() {
    setEditedIndex(null);
    remove(editedIndex);
  }
  return (
    <Section title="Speeches">
      <RowGroup>
        {slots.map((slot, index) => (
          <RowWithActions
            key={slot.key}
            row={
              <Row
                icon="create-outline"
                label={slot.name}
                description={describeSlot(slot)}
                trailing={false}
                onPress={() => setEditedIndex(index)}
              />
            }
          >
            <IconButton
              icon="arrow-up"
              label={`Move ${slot.name} earlier`}
              color="secondary"
              size={18}
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={`Move ${slot.name} later`}
              color="secondary"
              size={18}
              disabled={index === slots.length - 1}
              onPress={() => move(index, index + 1)}
            />
          </RowWithActions>
        ))}
      </RowGroup>
      {slots.length < MAX_SLOT_COUNT ? (
        <Button
          variant="outline"
          icon="add"
          label="Add a speech"
          onPress={() => setIsAdding(true)}
        />
      ) : (
        <Banner message={`${MAX_SLOT_COUNT} speeches is the limit. Remove one to add another.`} />
      )}
      {isAdding && (
        <SlotSheet
          title="Add a speech"
          slot={createNextSlot(slots, sides)}
          sides={sides}
          onSubmit={addSlot}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedIndex !== null && (
        <SlotSheet
          title="Edit speech"
          slot={slots[editedIndex]}
          sides={sides}
          matchingCount={countMatchingSlots(slots, editedIndex)}
          onSubmit={updateSlot}
          onRemove={slots.length > 1 ? removeSlot : undefined}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
