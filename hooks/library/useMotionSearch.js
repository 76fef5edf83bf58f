import { useNavigation, useRoute } from '@react-navigation/native';
import useSearchText from '../useSearchText';
import useMotionFilters from './useMotionFilters';

const MAX_SEED = 2 ** 30;

/** Everything the Motions tab's controls set, and the `motionQuery` that results. */
export default function useMotionSearch() {
  const navigation = useNavigation();
  const { seed, searchIn } = useRoute().params ?? {};
  const { text, setText, searchText, isTooShort } = useSearchText();
  const { filters, setFilters } = useMotionFilters();

  const setSearchIn = (nextSearchIn) => navigation.setParams({ searchIn: nextSearchIn });
  const shuffleFeed = () =>
    navigation.setParams({ seed: String(Math.ceil(Math.random() * MAX_SEED)) });

  function changeText(nextText) {
    setText(nextText);
    if (searchIn) setSearchIn(undefined);
  }
  function toggleRandomFeed() {
    if (seed) navigation.setParams({ seed: undefined });
    else shuffleFeed();
  }

  const motionQuery = { ...filters, seed, ...(searchText && { q: searchText, searchIn }) };
  return {
    motionQuery,
    text,
    changeText,
    isTooShort,
    filters,
    setFilters,
    setSearchIn,
    shuffleFeed,
    toggleRandomFeed,
  };
}
