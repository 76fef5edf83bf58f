import { useNavigation } from '@react-navigation/native';
import { useRecordRequests } from '../../../hooks/tracker/useRecordRequests';
import useGoBack from '../../../hooks/useGoBack';
import useIsTablet from '../../../hooks/useIsTablet';
import { PagedList, ScrollContent, SplitView } from '../../layout';
import { EmptyState, QueryContent } from '../../ui';
import RequestDecision from './RequestDecision';
import RequestSummary from './RequestSummary';

function SettledRequest() {
  const goBack = useGoBack();
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      title="This request is settled"
      action={{ label: 'Done', variant: 'main', onPress: goBack }}
    />
  );
}

/** The open requests. The request `selectedId` is beside them on a tablet, and alone on a phone. */
export default function RecordRequestQueue({ selectedId }) {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const query = useRecordRequests();
  const defaultRequest = isTablet ? query.items[0] : undefined;
  const selectedRequest = query.items.find(({ id }) => id === selectedId) ?? defaultRequest;

  function selectRequest(requestId) {
    if (isTablet) navigation.setParams({ selectedId: requestId });
    else navigation.push('RecordRequestReview', { selectedId: requestId });
  }
  const list = (
    <PagedList
      query={query}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title="No requests waiting"
          message="Requests to correct or remove a Tracker record appear here."
          action={{ label: 'Check again', icon: 'refresh', onPress: () => query.refetch() }}
        />
      }
      renderItem={({ item }) => (
        <RequestSummary
          request={item}
          isSelected={item === selectedRequest}
          onPress={() => selectRequest(item.id)}
        />
      )}
    />
  );
  const decision = selectedRequest && (
    <RequestDecision key={selectedRequest.id} request={selectedRequest} />
  );
  if (isTablet || !selectedId) {
    return <SplitView list={list} detail={<ScrollContent>{decision}</ScrollContent>} />;
  }
  return (
    <ScrollContent>
      <QueryContent query={query}>{() => decision ?? <SettledRequest />}</QueryContent>
    </ScrollContent>
  );
}
