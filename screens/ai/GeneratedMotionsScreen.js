import HistoryGate from '../../components/ai/history/HistoryGate';
import MotionHistory from '../../components/ai/history/MotionHistory';
import { Page } from '../../components/layout';

export default function GeneratedMotionsScreen() {
  return (
    <Page title="AutoMotion history">
      <HistoryGate>
        <MotionHistory />
      </HistoryGate>
    </Page>
  );
}
