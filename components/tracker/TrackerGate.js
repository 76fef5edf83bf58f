import useIsTrackerHidden from '../../hooks/tracker/useIsTrackerHidden';
import { ScrollContent } from '../layout';
import SubscriberGate from '../subscription/SubscriberGate';
import { EmptyState } from '../ui';

/** Draws `children` for a subscriber, on a platform where the server offers the Tracker. */
export default function TrackerGate({ children }) {
  const isHidden = useIsTrackerHidden();
  if (!isHidden) return <SubscriberGate>{children}</SubscriberGate>;
  return (
    <ScrollContent>
      <EmptyState
        icon="eye-off-outline"
        title="Not available on this device"
        message="The Tracker isn't offered here. Everything else in Crossbench works as usual."
      />
    </ScrollContent>
  );
}
