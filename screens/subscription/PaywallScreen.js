import { Page } from '../../components/layout';
import ActiveSubscription from '../../components/subscription/ActiveSubscription';
import SubscriberGate from '../../components/subscription/SubscriberGate';

export default function PaywallScreen() {
  return (
    <Page title="Subscription">
      <SubscriberGate>
        <ActiveSubscription />
      </SubscriberGate>
    </Page>
  );
}
