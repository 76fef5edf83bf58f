import { useGeneratedMotion } from '../../../hooks/ai/useGeneratedMotions';
import useGoBack from '../../../hooks/navigation/useGoBack';
import { ScrollContent } from '../../layout';
import SubscriberGate from '../../subscription/SubscriberGate';
import { EmptyState, QueryContent } from '../../ui';
import MotionArguments from './MotionArguments';

function PrivateMotionNotice() {
  const goBack = useGoBack();
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="This motion is someone else's"
      message="Only the account that generated a motion can get AI arguments for it. Ask whoever shared it to copy them for you."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}

/** A shared list can hold another account's motion, so the Paywall waits until ownership is known. */
export default function GeneratedMotionArguments({ motionId }) {
  const query = useGeneratedMotion(motionId);
  if (!query.data) {
    return (
      <ScrollContent>
        {query.error?.status === 404 ? <PrivateMotionNotice /> : <QueryContent query={query} />}
      </ScrollContent>
    );
  }
  return (
    <SubscriberGate>
      <MotionArguments motionQuery={query} />
    </SubscriberGate>
  );
}
