import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { createSeed } from '../../domain/catalogue/shuffle.js';
import { countActiveFilters } from '../../domain/motionFilters.js';
import useSearchText from '../useSearchText';
import useMotionFilters from './useMotionFilters';

/** Everything the Motions tab's controls set, and the `motionQuery` that results. */
export default function useMotionSearch() {
  const navigation = useNavigation();
  const { seed, searchIn, selectedId } = useRoute().params ?? {};
  const { text, setText, searchText, isTooShort } = useSearchText();
  const { filters, setFilters } = useMotionFilters();

  const selectMotion = useCallback(
    (motion) => navigation.setParams({ selectedId: motion.id }),
    [navigation],
  );
  const changeQuery = (params) => navigation.setParams({ ...params, selectedId: undefined });

  function changeText(nextText) {
    setText(nextText);
    if (searchIn || selectedId) changeQuery({ searchIn: undefined });
  }

  return {
    motionQuery: { ...filters, seed, ...(searchText && { q: searchText, searchIn }) },
    text,
    changeText,
    isTooShort,
    filters,
    hasFilters: countActiveFilters(filters) > 0,
    setFilters,
    selectedId: selectedId || undefined,
    selectMotion,
    setSearchIn: (nextSearchIn) => changeQuery({ searchIn: nextSearchIn }),
    shuffleFeed: () => changeQuery({ seed: createSeed() }),
    toggleRandomFeed: () => changeQuery({ seed: seed ? undefined : createSeed() }),
  };
}
