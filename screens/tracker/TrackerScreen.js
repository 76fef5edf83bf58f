import { Page } from '../../components/layout';

export default function TrackerScreen() {
  return <Page title="Tracker" />;
}
