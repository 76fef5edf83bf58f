import { memo } from 'react';
import { countActiveFilters } from '../../domain/motionFilters.js';
import FilterBar from '../filters/FilterBar';
import DownloadOffer from '../libraryDownload/DownloadOffer';
import LibraryShortcuts from './LibraryShortcuts';
import OfflineBanner from './OfflineBanner';
import ResultSummary from './ResultSummary';
import SearchSuggestions from './SearchSuggestions';

function FeedHeader({ search, total, suggestions, isCached, onRetry }) {
  const isBrowsing = !search.motionQuery.q && countActiveFilters(search.filters) === 0;
  return (
    <>
      <FilterBar
        motionQuery={search.motionQuery}
        filters={search.filters}
        onChange={search.setFilters}
      />
      {isBrowsing && <LibraryShortcuts />}
      {isBrowsing && total > 0 && !isCached && <DownloadOffer />}
      {isCached && <OfflineBanner onRetry={onRetry} />}
      <ResultSummary search={search} total={total} />
      <SearchSuggestions search={search} suggestions={suggestions} />
    </>
  );
}

// Memoized, so that a page arriving during a scroll does not render the controls again.
export default memo(FeedHeader);
