import GeneratedMotionDetail from '../../components/ai/history/GeneratedMotionDetail';
import GeneratedMotionGate from '../../components/ai/GeneratedMotionGate';
import { Page } from '../../components/layout';

export default function GeneratedMotionScreen({ route }) {
  return (
    <Page title="Generated motion">
      <GeneratedMotionGate>
        <GeneratedMotionDetail motionId={route.params.motionId} />
      </GeneratedMotionGate>
    </Page>
  );
}
