import { Page } from '../../components/layout';
import PersonProfile from '../../components/tracker/profile/PersonProfile';
import TrackerGate from '../../components/tracker/TrackerGate';

export default function PersonProfileScreen({ route }) {
  return (
    <Page title="Profile">
      <TrackerGate>
        <PersonProfile personId={route.params.personId} />
      </TrackerGate>
    </Page>
  );
}
