import AccountSection from '../../components/account/AccountSection';
import { Page, ScrollContent } from '../../components/layout';
import ThemeSection from '../../components/more/ThemeSection';
import SubscriptionSection from '../../components/subscription/SubscriptionSection';

export default function MoreScreen() {
  return (
    <Page title="More">
      <ScrollContent>
        <AccountSection />
        <SubscriptionSection />
        <ThemeSection />
      </ScrollContent>
    </Page>
  );
}
