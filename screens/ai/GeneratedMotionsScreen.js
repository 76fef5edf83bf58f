import GeneratedMotionGate from '../../components/ai/GeneratedMotionGate';
import MotionHistory from '../../components/ai/history/MotionHistory';
import { Page } from '../../components/layout';

export default function GeneratedMotionsScreen() {
  return (
    <Page title="AutoMotion history">
      <GeneratedMotionGate>
        <MotionHistory />
      </GeneratedMotionGate>
    </Page>
  );
}
