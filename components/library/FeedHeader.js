import { memo } from 'react';
import useHasShortcutRow from '../../hooks/library/useHasShortcutRow';
import FilterBar from '../filters/FilterBar';
import LibraryShortcuts from './LibraryShortcuts';
import OfflineBanner from './OfflineBanner';
import ResultSummary from './ResultSummary';
import SearchSuggestions from './SearchSuggestions';

function FeedHeader({ search, total, suggestions, isCached, onRetry }) {
  const hasShortcutRow = useHasShortcutRow();
  return (
    <>
      {hasShortcutRow && !search.motionQuery.q && <LibraryShortcuts isOwnRow />}
      <FilterBar
        motionQuery={search.motionQuery}
        filters={search.filters}
        onChange={search.setFilters}
      />
      {isCached && <OfflineBanner onRetry={onRetry} />}
      <ResultSummary search={search} total={total} />
      <SearchSuggestions search={search} suggestions={suggestions} />
    </>
  );
}

// Memoized, so that a page arriving during a scroll does not render the controls again.
export default memo(FeedHeader);
