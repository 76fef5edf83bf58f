import ModeratorGate from '../../components/account/ModeratorGate';
import TabReview from '../../components/contribute/review/TabReview';
import { Page } from '../../components/layout';

export default function TabReviewScreen({ navigation, route }) {
  return (
    <Page title="Review tab">
      <ModeratorGate>
        <TabReview
          reviewId={route.params.reviewId}
          onDecided={() => navigation.popTo('Moderation')}
        />
      </ModeratorGate>
    </Page>
  );
}
