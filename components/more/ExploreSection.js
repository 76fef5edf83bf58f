import { Section } from '../layout';
import { RowGroup } from '../ui';
import LinkRow from './LinkRow';

export default function ExploreSection() {
  return (
    <Section title="Explore">
      <RowGroup>
        <LinkRow
          routeName="Videos"
          icon="play-circle-outline"
          iconColor="orange"
          label="Videos"
          description="Watch recorded rounds"
        />
        <LinkRow
          routeName="Tournaments"
          icon="trophy-outline"
          iconColor="gold"
          label="Tournaments"
          description="Browse motions round by round"
        />
        <LinkRow
          routeName="DraftCheck"
          icon="checkmark-done-outline"
          iconColor="teal"
          label="Has this been set?"
          description="Check draft motions against the library"
        />
        <LinkRow
          routeName="Contribute"
          icon="add-circle-outline"
          label="Contribute"
          description="Send us a tournament's tab"
        />
      </RowGroup>
    </Section>
  );
}
