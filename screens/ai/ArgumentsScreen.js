import GeneratedMotionArguments from '../../components/ai/arguments/GeneratedMotionArguments';
import MotionArguments from '../../components/ai/arguments/MotionArguments';
import HistoryGate from '../../components/ai/history/HistoryGate';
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
        <HistoryGate>
          <GeneratedMotionArguments key={motionId} motionId={motionId} />
        </HistoryGate>
      ) : (
        <SubscriberGate>
          <LibraryMotionArguments key={motionId} motionId={motionId} />
        </SubscriberGate>
      )}
    </Page>
  );
}
