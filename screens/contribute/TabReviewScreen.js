import { useCallback } from 'react';
import ModeratorGate from '../../components/account/ModeratorGate';
import TabReview from '../../components/contribute/review/TabReview';
import { Page } from '../../components/layout';

export default function TabReviewScreen({ navigation, route }) {
  const returnToQueue = useCallback(() => navigation.popTo('Moderation'), [navigation]);
  return (
    <Page title="Review tab">
      <ModeratorGate>
        <TabReview reviewId={route.params.reviewId} onDecided={returnToQueue} />
      </ModeratorGate>
    </Page>
  );
}
