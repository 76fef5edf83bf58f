import { Page } from '../../components/layout';
import ModeratorGate from '../../components/account/ModeratorGate';
import RecordRequestQueue from '../../components/tracker/requests/RecordRequestQueue';

export default function RecordRequestReviewScreen() {
  return (
    <Page title="Record requests">
      <ModeratorGate>
        <RecordRequestQueue />
      </ModeratorGate>
    </Page>
  );
}
