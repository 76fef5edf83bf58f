import MotionArguments from '../../components/ai/arguments/MotionArguments';
import { Page } from '../../components/layout';
import SubscriberGate from '../../components/subscription/SubscriberGate';
import { isGeneratedMotionId } from '../../domain/ai/generatedMotions.js';
import { useGeneratedMotion } from '../../hooks/ai/useGeneratedMotions';
import { useMotionDetail } from '../../hooks/library/useLibraryQueries';

function LibraryMotionArguments({ motionId }) {
  return <MotionArguments motionQuery={useMotionDetail(motionId)} />;
}

function GeneratedMotionArguments({ motionId }) {
  return <MotionArguments motionQuery={useGeneratedMotion(motionId)} />;
}

export default function ArgumentsScreen({ route }) {
  const { motionId } = route.params;
  const Content = isGeneratedMotionId(motionId) ? GeneratedMotionArguments : LibraryMotionArguments;
  return (
    <Page title="AI arguments">
      <SubscriberGate>
        <Content key={motionId} motionId={motionId} />
      </SubscriberGate>
    </Page>
  );
}
