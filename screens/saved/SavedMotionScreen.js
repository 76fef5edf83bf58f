import { useState } from 'react';
import { Page } from '../../components/layout';
import MissingList from '../../components/saved/MissingList';
import MotionCopy from '../../components/saved/MotionCopy';
import useSavedList from '../../hooks/saved/useSavedList';

export default function SavedMotionScreen({ route }) {
  const { listId, motionId } = route.params;
  const savedMotion = useSavedList(listId)?.motions.find(({ id }) => id === motionId);
  // The motion stays on screen after it is removed from the list, so that it can be saved elsewhere.
  const [motion, setMotion] = useState(savedMotion);
  if (savedMotion && savedMotion.id !== motion?.id) setMotion(savedMotion);

  return (
    <Page title="Motion">
      {motion?.id === motionId ? (
        <MotionCopy motion={motion} />
      ) : (
        <MissingList title="This motion isn't in your lists" />
      )}
    </Page>
  );
}
