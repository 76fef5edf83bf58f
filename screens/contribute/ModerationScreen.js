import ModeratorGate from '../../components/account/ModeratorGate';
import ReviewQueue from '../../components/contribute/review/ReviewQueue';
import { Page } from '../../components/layout';

export default function ModerationScreen() {
  return (
    <Page title="Review tabs">
      <ModeratorGate>
        <ReviewQueue />
      </ModeratorGate>
    </Page>
  );
}
