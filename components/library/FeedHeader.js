import { memo } from 'react';
import FilterBar from '../filters/FilterBar';
import OfflineBanner from './OfflineBanner';
import ResultSummary from './ResultSummary';
import SearchSuggestions from './SearchSuggestions';

function FeedHeader({ search, total, suggestions, isCached, onRetry }) {
  return (
    <>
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
