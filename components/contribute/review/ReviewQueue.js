import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatCount } from '../../../domain/display.js';
import { useReviewQueue } from '../../../hooks/contribute/useTabReviews';
import useIsTablet from '../../../hooks/useIsTablet';
import { PagedList, SplitView } from '../../layout';
import { ConfirmDialog, EmptyState, RefreshFailureBanner, Typography } from '../../ui';
import ReviewQueueCard from './ReviewQueueCard';
import TabReview from './TabReview';

export default function ReviewQueue({ selectedId }) {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const query = useReviewQueue();
  const [hasEdits, setHasEdits] = useState(false);
  const [blockedReviewId, setBlockedReviewId] = useState(null);
  const selected = query.items.find(({ id }) => id === selectedId) ?? query.items[0];

  function selectReview(reviewId) {
    setBlockedReviewId(null);
    navigation.setParams({ selectedId: reviewId });
  }

  function openReview(reviewId) {
    if (!isTablet) navigation.push('TabReview', { reviewId });
    else if (hasEdits && reviewId !== selected.id) setBlockedReviewId(reviewId);
    else selectReview(reviewId);
  }

  const header = (
    <>
      <RefreshFailureBanner query={query} />
      {query.total > 0 && (
        <Typography aria-live="polite" variant="chip" color="secondary">
          {formatCount(query.total, 'tab')} waiting
        </Typography>
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="checkmark-done-outline"
      title="Nothing to review"
      message="A submitted tab appears here once its site has been read."
      action={{
        label: 'Check again',
        icon: 'refresh',
        isLoading: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );
  const list = (
    <PagedList
      query={query}
      header={header}
      empty={emptyState}
      renderItem={({ item }) => (
        <ReviewQueueCard
          review={item}
          isSelected={isTablet && item === selected}
          onPress={() => openReview(item.id)}
        />
      )}
    />
  );
  if (!selected) return list;
  return (
    <>
      <SplitView
        list={list}
        detail={<TabReview key={selected.id} reviewId={selected.id} onDirtyChange={setHasEdits} />}
      />
      {blockedReviewId && (
        <ConfirmDialog
          isDestructive
          title="Discard your changes?"
          message="They are saved only when you approve this tab."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => selectReview(blockedReviewId)}
          onCancel={() => setBlockedReviewId(null)}
        />
      )}
    </>
  );
}
