import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useShowSnackbar } from '../../../context/SnackbarContext';
import { formatSchema } from '../../../domain/schemas/practice.js';
import { BLANK_FORMAT, listAssignableSides } from '../../../domain/timer/formats/formatList.js';
import useFormats from '../../../hooks/practice/useFormats';
import { createUuid } from '../../../services/createUuid';
import { Page, ScrollContent } from '../../layout';
import DiscardGuard from '../../navigation/DiscardGuard';
import { Button, ButtonRow, FormField } from '../../ui';
import DurationField from './DurationField';
import RemoveFormatButton from './RemoveFormatButton';
import SlotListEditor from './SlotListEditor';

/** The page that edits `format`. Saving selects the saved format and leaves the page. */
export default function FormatForm({ format }) {
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const { saveFormat, selectFormat } = useFormats();
  const { control, formState, handleSubmit } = useForm({
    // A slot's `key` identifies its row, and formatSchema strips it on save.
    defaultValues: { ...format, slots: format.slots.map((slot, key) => ({ ...slot, key })) },
    resolver: zodResolver(formatSchema),
  });
  const [isClosing, setIsClosing] = useState(false);
  // Created once, so that a double tap saves one format.
  const [newFormatId] = useState(createUuid);
  const isNew = format === BLANK_FORMAT;

  // Leaving waits for a render, so that the discard guard is already inactive.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  function submitFormat(values, id) {
    saveFormat({ ...format, ...values, id });
    selectFormat(id);
    showSnackbar({ message: 'Format saved' });
    setIsClosing(true);
  }
  const saveChanges = handleSubmit((values) => submitFormat(values, format.id));
  const saveAsNew = handleSubmit(({ name, ...values }) =>
    submitFormat({ ...values, name: name === format.name ? `${name} (copy)` : name }, newFormatId),
  );

  return (
    <Page
      title={isNew ? 'New format' : 'Edit format'}
      footer={
        <ButtonRow>
          {!isNew && <Button variant="outline" label="Save as new" onPress={saveAsNew} />}
          <Button icon="checkmark" label="Save" onPress={isNew ? saveAsNew : saveChanges} />
        </ButtonRow>
      }
    >
      <ScrollContent>
        <FormField control={control} name="name" label="Format name" />
        <DurationField control={control} name="prepSeconds" label="Prep time" />
        <SlotListEditor control={control} sides={listAssignableSides(format)} />
        {!isNew && <RemoveFormatButton format={format} onRemoved={() => setIsClosing(true)} />}
      </ScrollContent>
      <DiscardGuard
        isActive={formState.isDirty && !isClosing}
        message="Your changes to this format have not been saved."
      />
    </Page>
  );
}
