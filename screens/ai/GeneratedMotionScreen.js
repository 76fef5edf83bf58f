import GeneratedMotionDetail from '../../components/ai/history/GeneratedMotionDetail';
import HistoryGate from '../../components/ai/history/HistoryGate';
import { Page } from '../../components/layout';

export default function GeneratedMotionScreen({ route }) {
  return (
    <Page title="Generated motion">
      <HistoryGate>
        <GeneratedMotionDetail motionId={route.params.motionId} />
      </HistoryGate>
    </Page>
  );
}
