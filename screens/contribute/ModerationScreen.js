import ModeratorGate from '../../components/account/ModeratorGate';
import ReviewQueue from '../../components/contribute/review/ReviewQueue';
import { Page } from '../../components/layout';

export default function ModerationScreen({ route }) {
  return (
    <Page title="Review tabs">
      <ModeratorGate>
        <ReviewQueue selectedId={route.params?.selectedId} />
      </ModeratorGate>
    </Page>
  );
}
