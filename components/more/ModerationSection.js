import { useSession } from '../../context/SessionContext';
import { Section } from '../layout';
import { RowGroup } from '../ui';
import LinkRow from './LinkRow';

export default function ModerationSection() {
  const { user } = useSession();
  if (!user?.isModerator) return null;
  return (
    <Section title="Moderation">
      <RowGroup>
        <LinkRow routeName="Moderation" icon="file-tray-full-outline" label="Review tabs" />
        <LinkRow routeName="RecordRequestReview" icon="people-outline" label="Record requests" />
      </RowGroup>
    </Section>
  );
}
