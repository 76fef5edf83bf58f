import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import useMotionFeed from '../../hooks/library/useMotionFeed';
import { useOpenMotion } from '../../hooks/library/useOpenMotion';
import useIsTablet from '../../hooks/useIsTablet';
import { PagedList, SearchBar, SplitView } from '../layout';
import MotionCard from '../motions/MotionCard';
import MotionDetail from '../motions/MotionDetail';
import FeedHeader from './FeedHeader';
import NoMotions from './NoMotions';

/** The Motions tab's search field, filters and results, and on a tablet the selected motion. */
export default function MotionFeed({ search }) {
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
  const isInfoslideSearch = Boolean(search.motionQuery.searchIn);
  const selectedId = isTablet ? (search.selectedId ?? feed.items[0]?.id) : undefined;
  const showMotion = isTablet ? search.selectMotion : openMotion;
  const renderMotion = useCallback(
    ({ item }) => (
      <MotionCard
        motion={item}
        highlight={highlight}
        showsInfoslideExcerpt={isInfoslideSearch}
        isSelected={item.id === selectedId}
        onPress={showMotion}
      />
    ),
    [highlight, isInfoslideSearch, selectedId, showMotion],
  );

  const list = (
    <>
      <SearchBar label="Search motions" value={search.text} onChangeText={search.changeText} />
      <PagedList
        ref={listRef}
        testID="motion-feed"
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
  const detail = selectedId && (
    <MotionDetail
      key={selectedId}
      motionId={selectedId}
      preview={feed.items.find(({ id }) => id === selectedId)}
      highlight={highlight}
    />
  );
  return <SplitView list={list} detail={detail} />;
}
