import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import AccountSection from '../../components/account/AccountSection';
import { Columns, Page, ScrollContent } from '../../components/layout';
import DownloadSection from '../../components/libraryDownload/DownloadSection';
import AboutSection from '../../components/more/AboutSection';
import ExploreSection from '../../components/more/ExploreSection';
import LibrarySection from '../../components/more/LibrarySection';
import ModerationSection from '../../components/more/ModerationSection';
import ThemeSection from '../../components/more/ThemeSection';
import NotificationSection from '../../components/notifications/NotificationSection';
import SubscriptionSection from '../../components/subscription/SubscriptionSection';

export default function MoreScreen() {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  return (
    <Page title="More">
      <ScrollContent ref={scrollRef} isWide>
        <Columns
          start={
            <>
              <AccountSection />
              <ModerationSection />
              <ExploreSection />
              <SubscriptionSection />
            </>
          }
          end={
            <>
              <ThemeSection />
              <NotificationSection />
              <DownloadSection />
              <LibrarySection />
              <AboutSection />
            </>
          }
        />
      </ScrollContent>
    </Page>
  );
}
