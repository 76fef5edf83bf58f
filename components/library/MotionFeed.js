import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import useMotionFeed from '../../hooks/library/useMotionFeed';
import { useOpenMotion } from '../../hooks/library/useOpenMotion';
import useIsTablet from '../../hooks/layout/useIsTablet';
import { EmptyPane, PagedList, SplitView } from '../layout';
import DownloadOffer from '../libraryDownload/DownloadOffer';
import MotionCard from '../motions/MotionCard';
import MotionDetail from '../motions/MotionDetail';
import FeedHeader from './FeedHeader';
import NoMotions from './NoMotions';

// About one phone screen, so that each search draws its first results in a short task.
const INITIAL_CARD_COUNT = 4;

/** The Motions tab's filters and results under its `searchBar`, and on a tablet the selected motion. */
export default function MotionFeed({ search, searchBar }) {
  const isTablet = useIsTablet();
  const feed = useMotionFeed(search.motionQuery);
  const openMotion = useOpenMotion();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const serializedQuery = JSON.stringify(search.motionQuery);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [serializedQuery]);

  const { highlight } = feed;
  const offersDownload = !search.motionQuery.q && !search.hasFilters && !feed.isCached;
  const isInfoslideSearch = Boolean(search.motionQuery.searchIn);
  const selectedId = isTablet ? (search.selectedId ?? feed.items[0]?.id) : undefined;
  const showMotion = isTablet ? search.selectMotion : openMotion;
  const renderMotion = useCallback(
    ({ item, index }) => (
      <>
        <MotionCard
          motion={item}
          highlight={highlight}
          showsInfoslideExcerpt={isInfoslideSearch}
          isSelected={item.id === selectedId}
          onPress={showMotion}
        />
        {index === 0 && offersDownload && <DownloadOffer />}
      </>
    ),
    [highlight, isInfoslideSearch, selectedId, showMotion, offersDownload],
  );

  const list = (
    <>
      {searchBar}
      <PagedList
        ref={listRef}
        testID="motion-feed"
        initialNumToRender={INITIAL_CARD_COUNT}
        query={feed}
        header={
          <FeedHeader
            search={search}
            total={feed.total}
            suggestions={feed.suggestions}
            isCached={feed.isCached}
            onRetry={feed.refetchLibrary}
          />
        }
        renderItem={renderMotion}
        empty={<NoMotions search={search} />}
        onRefresh={search.motionQuery.seed ? search.shuffleFeed : feed.refetchLibrary}
      />
    </>
  );
  const detail = selectedId ? (
    <MotionDetail
      key={selectedId}
      motionId={selectedId}
      preview={feed.items.find(({ id }) => id === selectedId)}
      highlight={highlight}
    />
  ) : (
    <EmptyPane icon="library-outline" />
  );
  return <SplitView list={list} detail={detail} />;
}
