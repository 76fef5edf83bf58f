import { useState } from 'react';
import { useRecordRequests } from '../../../hooks/tracker/useRecordRequests';
import useIsTablet from '../../../hooks/useIsTablet';
import { PagedList, ScrollContent, SplitView } from '../../layout';
import { EmptyState, Sheet } from '../../ui';
import RequestDecision from './RequestDecision';
import RequestSummary from './RequestSummary';

export default function RecordRequestQueue() {
  const isTablet = useIsTablet();
  const query = useRecordRequests();
  const [selectedId, setSelectedId] = useState(null);
  const defaultRequest = isTablet ? query.items[0] : undefined;
  const selectedRequest = query.items.find(({ id }) => id === selectedId) ?? defaultRequest;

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
          onPress={() => setSelectedId(item.id)}
        />
      )}
    />
  );
  const decision = selectedRequest && (
    <RequestDecision key={selectedRequest.id} request={selectedRequest} />
  );
  return (
    <>
      <SplitView list={list} detail={<ScrollContent>{decision}</ScrollContent>} />
      {decision && !isTablet && (
        <Sheet title="Settle this request" onClose={() => setSelectedId(null)}>
          {decision}
        </Sheet>
      )}
    </>
  );
}
