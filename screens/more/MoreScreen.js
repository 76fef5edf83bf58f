import AccountSection from '../../components/account/AccountSection';
import { Page, ScrollContent } from '../../components/layout';
import DownloadSection from '../../components/libraryDownload/DownloadSection';
import ThemeSection from '../../components/more/ThemeSection';
import SubscriptionSection from '../../components/subscription/SubscriptionSection';

export default function MoreScreen() {
  return (
    <Page title="More">
      <ScrollContent>
        <AccountSection />
        <SubscriptionSection />
        <ThemeSection />
        <DownloadSection />
      </ScrollContent>
    </Page>
  );
}
