import { useState } from 'react';
import { formatCount } from '../../domain/display.js';
import { findNameError, normalizeListText } from '../../domain/lists/listDetails.js';
import useListActions from '../../hooks/saved/useListActions';
import useSavedLists from '../../hooks/saved/useSavedLists';
import { Button, Icon, InlineConfirmation, Row, RowGroup, Sheet, TextField } from '../ui';
import LoadedLists from './LoadedLists';

function ListOption({ list, motion, onToggle }) {
  const { addMotion, removeMotion } = useListActions();
  const isSaved = list.motions.some(({ id }) => id === motion.id);

  function toggleMotion() {
    if (isSaved) removeMotion(list, motion);
    else addMotion(list, motion);
    onToggle();
  }
  return (
    <Row
      role="checkbox"
      aria-checked={isSaved}
      label={list.name}
      description={formatCount(list.motions.length, 'motion')}
      onPress={toggleMotion}
      trailing={
        <Icon
          size={26}
          name={isSaved ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSaved ? 'accentText' : 'faint'}
        />
      }
    />
  );
}

// The form keeps its own state because this sheet is in the web entry bundle.
export default function SaveMotionSheet({ motion, onClose }) {
  const lists = useSavedLists();
  const { createLists } = useListActions();
  const [isNamingList, setIsNamingList] = useState(false);
  const [nameText, setNameText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const name = normalizeListText(nameText);
  const nameError = findNameError(name);
  const hasName = name !== '';

  function saveToNewList() {
    setIsSubmitted(true);
    if (!nameError && createLists([{ name, motions: [motion] }], `Saved to ${name}`)) onClose();
  }
  function closeUnlessNaming() {
    if (!hasName) onClose();
  }

  if (isConfirmingDiscard) {
    const resumeEditing = () => setIsConfirmingDiscard(false);
    return (
      <Sheet title="Save to list" onClose={resumeEditing}>
        <InlineConfirmation onConfirm={onClose} onCancel={resumeEditing} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Save to list" onClose={hasName ? () => setIsConfirmingDiscard(true) : onClose}>
      <LoadedLists>
        {isNamingList || hasName || lists.length === 0 ? (
          <>
            <TextField
              autoFocus
              label="List name"
              placeholder="Name a new list"
              returnKeyType="done"
              value={nameText}
              error={isSubmitted ? nameError : null}
              onChangeText={setNameText}
              onSubmitEditing={saveToNewList}
            />
            <Button label="Create and save" onPress={saveToNewList} />
          </>
        ) : (
          <Button
            variant="outline"
            icon="add"
            label="New list"
            onPress={() => setIsNamingList(true)}
          />
        )}
        {lists.length > 0 && (
          <RowGroup>
            {lists.map((list) => (
              <ListOption key={list.id} list={list} motion={motion} onToggle={closeUnlessNaming} />
            ))}
          </RowGroup>
        )}
      </LoadedLists>
    </Sheet>
  );
}
