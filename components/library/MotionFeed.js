import { useScrollToTop } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { countActiveFilters } from '../../domain/motionFilters.js';
import FilterBar from '../filters/FilterBar';
import { PagedList, SearchBar } from '../layout';
import DownloadOffer from '../libraryDownload/DownloadOffer';
import MotionCard from '../motions/MotionCard';
import LibraryShortcuts from './LibraryShortcuts';
import NoMotions from './NoMotions';
import OfflineBanner from './OfflineBanner';
import ResultSummary from './ResultSummary';
import SearchSuggestions from './SearchSuggestions';

/** The Motions tab's search field, filters and list of results. */
export default function MotionFeed({ search, feed, selectedMotionId, onSelectMotion }) {
  const queryClient = useQueryClient();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const serializedQuery = JSON.stringify(search.motionQuery);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [serializedQuery]);

  const { highlight } = feed;
  const isInfoslideSearch = Boolean(search.motionQuery.searchIn);
  const renderMotion = useCallback(
    ({ item }) => (
      <MotionCard
        motion={item}
        highlight={highlight}
        showsInfoslideExcerpt={isInfoslideSearch}
        isSelected={item.id === selectedMotionId}
        onPress={onSelectMotion}
      />
    ),
    [highlight, isInfoslideSearch, selectedMotionId, onSelectMotion],
  );

  const refetchLibrary = () => queryClient.invalidateQueries({ queryKey: ['library'] });
  const isBrowsing = !search.motionQuery.q && countActiveFilters(search.filters) === 0;
  const header = (
    <>
      <FilterBar
        motionQuery={search.motionQuery}
        filters={search.filters}
        onChange={search.setFilters}
      />
      {isBrowsing && <LibraryShortcuts />}
      {isBrowsing && feed.total > 0 && !feed.isCached && <DownloadOffer />}
      {feed.isCached && <OfflineBanner onRetry={refetchLibrary} />}
      <ResultSummary search={search} total={feed.total} />
      <SearchSuggestions search={search} suggestions={feed.suggestions} />
    </>
  );
  return (
    <>
      <SearchBar label="Search motions" value={search.text} onChangeText={search.changeText} />
      <PagedList
        ref={listRef}
        testID="motion-feed"
        query={feed}
        header={header}
        renderItem={renderMotion}
        empty={<NoMotions search={search} />}
        onRefresh={search.motionQuery.seed ? search.shuffleFeed : refetchLibrary}
      />
    </>
  );
}
