import GeneratedMotionArguments from '../../components/ai/arguments/GeneratedMotionArguments';
import MotionArguments from '../../components/ai/arguments/MotionArguments';
import GeneratedMotionGate from '../../components/ai/GeneratedMotionGate';
import { Page } from '../../components/layout';
import SubscriberGate from '../../components/subscription/SubscriberGate';
import { isGeneratedMotionId } from '../../domain/ai/generatedMotions.js';
import { useMotionDetail } from '../../hooks/library/useLibraryQueries';

function LibraryMotionArguments({ motionId }) {
  return <MotionArguments motionQuery={useMotionDetail(motionId)} />;
}

export default function ArgumentsScreen({ route }) {
  const { motionId } = route.params;
  return (
    <Page title="AI arguments">
      {isGeneratedMotionId(motionId) ? (
        <GeneratedMotionGate>
          <GeneratedMotionArguments key={motionId} motionId={motionId} />
        </GeneratedMotionGate>
      ) : (
        <SubscriberGate>
          <LibraryMotionArguments key={motionId} motionId={motionId} />
        </SubscriberGate>
      )}
    </Page>
  );
}
