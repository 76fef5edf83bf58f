import { useNavigation } from '@react-navigation/native';
import { useReviewQueue } from '../../../hooks/contribute/useTabReviews';
import ModerationQueue from '../../moderation/ModerationQueue';
import ReviewQueueCard from './ReviewQueueCard';
import TabReview from './TabReview';

export default function ReviewQueue() {
  const navigation = useNavigation();
  const query = useReviewQueue();
  return (
    <ModerationQueue
      query={query}
      itemName="tab"
      emptyMessage="A submitted tab appears here once its site has been read."
      renderCard={(review, cardProps) => <ReviewQueueCard review={review} {...cardProps} />}
      renderDetail={({ id }, onEdit) => <TabReview key={id} reviewId={id} onEdit={onEdit} />}
      onOpen={(reviewId) => navigation.navigate('TabReview', { reviewId })}
    />
  );
}
