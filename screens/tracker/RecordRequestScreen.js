import { Page, ScrollContent } from '../../components/layout';
import RecordRequestForm from '../../components/tracker/requests/RecordRequestForm';
import { EmptyState } from '../../components/ui';
import { useSubmitRecordRequest } from '../../hooks/tracker/useRecordRequests';
import useGoBack from '../../hooks/navigation/useGoBack';

export default function RecordRequestScreen({ route }) {
  const goBack = useGoBack();
  const mutation = useSubmitRecordRequest();
  const { name, personId } = route.params ?? {};
  return (
    <Page title="Your record">
      <ScrollContent>
        {mutation.isSuccess ? (
          <EmptyState
            icon="checkmark-circle-outline"
            title="Request sent"
            message="A moderator will look at it. What you sent is deleted once it is settled."
            action={{ label: 'Done', variant: 'main', onPress: goBack }}
          />
        ) : (
          <RecordRequestForm name={name} personId={personId} mutation={mutation} />
        )}
      </ScrollContent>
    </Page>
  );
}
