import ModeratorGate from '../../components/account/ModeratorGate';
import { Page, ScrollContent } from '../../components/layout';
import RequestDecision from '../../components/tracker/requests/RequestDecision';
import { EmptyState, QueryContent } from '../../components/ui';
import { useRecordRequest } from '../../hooks/tracker/useRecordRequests';

function RequestContent({ requestId, onDone }) {
  const query = useRecordRequest(requestId);
  if (query.data === null) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title="This request is settled"
        action={{ label: 'Done', variant: 'main', onPress: onDone }}
      />
    );
  }
  return (
    <QueryContent query={query}>
      {(request) => <RequestDecision key={request.id} request={request} />}
    </QueryContent>
  );
}

export default function RecordDecisionScreen({ navigation, route }) {
  const returnToQueue = () => navigation.popTo('RecordRequestReview');
  return (
    <Page title="Review request">
      <ModeratorGate>
        <ScrollContent>
          <RequestContent requestId={route.params.requestId} onDone={returnToQueue} />
        </ScrollContent>
      </ModeratorGate>
    </Page>
  );
}
