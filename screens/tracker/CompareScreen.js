import { Page } from '../../components/layout';
import Comparison from '../../components/tracker/compare/Comparison';
import DebaterPicker from '../../components/tracker/compare/DebaterPicker';
import TrackerGate from '../../components/tracker/TrackerGate';

export default function CompareScreen({ navigation, route }) {
  const { personId, otherPersonId } = route.params;
  const setOtherPersonId = (id) => navigation.setParams({ otherPersonId: id, q: undefined });
  return (
    <Page title="Compare">
      <TrackerGate>
        {otherPersonId ? (
          <Comparison
            personId={personId}
            otherPersonId={otherPersonId}
            onChangeDebater={() => setOtherPersonId(undefined)}
          />
        ) : (
          <DebaterPicker excludedId={personId} onSelect={setOtherPersonId} />
        )}
      </TrackerGate>
    </Page>
  );
}
