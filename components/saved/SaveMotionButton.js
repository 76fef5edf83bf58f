import { useState } from 'react';
import useListState from '../../hooks/saved/useListState';
import { Button, IconButton } from '../ui';
import SaveMotionSheet from './SaveMotionSheet';

export default function SaveMotionButton({ motion, isIconOnly, ...props }) {
  const isSaved = useListState((snapshot) => snapshot.savedMotionIds.has(motion.id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const buttonProps = {
    icon: isSaved ? 'bookmark' : 'bookmark-outline',
    label: isSaved ? 'Saved to list' : 'Save to list',
    onPress: () => setIsSheetOpen(true),
    ...props,
  };
  return (
    <>
      {isIconOnly ? (
        <IconButton size={22} color={isSaved ? 'accentText' : 'faint'} {...buttonProps} />
      ) : (
        <Button variant="outline" {...buttonProps} />
      )}
      {isSheetOpen && <SaveMotionSheet motion={motion} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
