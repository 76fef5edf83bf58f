import { useState } from 'react';
import { createSeed, shuffleFirst } from '../../../domain/catalogue/shuffle.js';
import useSavedLists from '../../saved/useSavedLists';

/** Draws motions from the saved list `listId`, or else the first list, each once before any repeats. */
export default function useListMotion(listId) {
  const lists = useSavedLists().filter(({ motions }) => motions.length > 0);
  const [seed] = useState(createSeed);
  const [drawCount, setDrawCount] = useState(0);

  const selectedList = lists.find(({ id }) => id === listId) ?? lists[0];
  const motions = selectedList?.motions ?? [];
  const index = drawCount % motions.length;
  return {
    lists,
    selectedList,
    motion: shuffleFirst(motions, index + 1, seed)[index],
    hasAnother: motions.length > 1,
    drawAnother: () => setDrawCount(drawCount + 1),
  };
}
