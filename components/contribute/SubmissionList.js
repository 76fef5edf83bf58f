import { useSubmissions } from '../../hooks/contribute/useSubmissions';
import { Section } from '../layout';
import { EmptyState, QueryContent, RefreshFailureBanner, ShowMoreButton } from '../ui';
import SubmissionCard from './SubmissionCard';

export default function SubmissionList() {
  const query = useSubmissions();
  const emptyState = (
    <EmptyState
      icon="file-tray-outline"
      title="No submissions yet"
      message="Send the tab of a tournament you went to, and follow its review here."
    />
  );
  const cards = query.items.map((item) => <SubmissionCard key={item.id} submission={item} />);
  return (
    <Section title="My submissions">
      <RefreshFailureBanner query={query} />
      <QueryContent query={query} skeletonCardCount={2}>
        {() => (cards.length > 0 ? cards : emptyState)}
      </QueryContent>
      <ShowMoreButton query={query} />
    </Section>
  );
}
