import { getFormatGroup } from '../../../domain/timer/formats/formatList.js';
import useFormats from '../../../hooks/practice/useFormats';
import DestructiveButton from '../DestructiveButton';

const DELETE_PROPS = {
  icon: 'trash-outline',
  label: 'Delete format',
  dialog: {
    title: 'Delete this format?',
    message: 'Past rounds that used it are kept.',
    confirmLabel: 'Delete',
  },
};
const RESTORE_PROPS = {
  icon: 'refresh',
  label: 'Restore default',
  dialog: {
    title: 'Restore the default?',
    message: 'Your changes to this format will be lost.',
    confirmLabel: 'Restore',
  },
};

/** Deletes a custom format, or restores an edited built-in one. */
export default function RemoveFormatButton({ format, onRemoved }) {
  const { editedFormatIds, removeSavedFormat } = useFormats();
  const isCustom = getFormatGroup(format.id) === 'custom';
  if (!isCustom && !editedFormatIds.includes(format.id)) return null;

  function removeFormat() {
    removeSavedFormat(format.id);
    onRemoved();
  }
  return (
    <DestructiveButton {...(isCustom ? DELETE_PROPS : RESTORE_PROPS)} onConfirm={removeFormat} />
  );
}
