import { Page, SearchBar } from '../../components/layout';
import LibraryShortcuts from '../../components/library/LibraryShortcuts';
import LibraryTitleBar from '../../components/library/LibraryTitleBar';
import MotionFeed from '../../components/library/MotionFeed';
import useMotionSearch from '../../hooks/library/useMotionSearch';
import useIsShortWindow from '../../hooks/layout/useIsShortWindow';
import useIsTablet from '../../hooks/layout/useIsTablet';

export default function MotionsScreen() {
  const search = useMotionSearch();
  const isShort = useIsShortWindow();
  const isTablet = useIsTablet();
  // In a short window with no detail pane, a title bar would push every motion below the fold.
  const hasTitleBar = isTablet || !isShort;

  const searchBar = (
    <SearchBar
      label="Search motions"
      value={search.text}
      onChangeText={search.changeText}
      actions={!hasTitleBar && <LibraryShortcuts />}
    />
  );
  return (
    <Page titleBar={hasTitleBar && <LibraryTitleBar />}>
      <MotionFeed search={search} searchBar={searchBar} />
    </Page>
  );
}
