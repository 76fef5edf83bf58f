import { useNavigation } from '@react-navigation/native';
import { useRecordRequests } from '../../../hooks/tracker/useRecordRequests';
import { ScrollContent } from '../../layout';
import ModerationQueue from '../../moderation/ModerationQueue';
import RequestDecision from './RequestDecision';
import RequestSummary from './RequestSummary';

function renderCard(request, cardProps) {
  return (
    <RequestSummary
      role="link"
      aria-current={cardProps.isSelected}
      request={request}
      {...cardProps}
    />
  );
}

function renderDetail(request, onEdit) {
  return (
    <ScrollContent key={request.id}>
      <RequestDecision request={request} onEdit={onEdit} />
    </ScrollContent>
  );
}

export default function RecordRequestQueue() {
  const navigation = useNavigation();
  const query = useRecordRequests();
  return (
    <ModerationQueue
      query={query}
      itemName="request"
      emptyMessage="Requests to correct or remove a Tracker record appear here."
      renderCard={renderCard}
      renderDetail={renderDetail}
      onOpen={(requestId) => navigation.navigate('RecordDecision', { requestId })}
    />
  );
}
