import Constants from 'expo-constants';
import { Section } from '../layout';
import { Row, RowGroup } from '../ui';
import LinkRow from './LinkRow';

export default function AboutSection() {
  return (
    <Section title="About">
      <RowGroup>
        <LinkRow
          routeName="RecordRequest"
          icon="person-remove-outline"
          label="Correct or remove a record"
          description="For debaters and judges"
        />
        <LinkRow routeName="Privacy" icon="shield-checkmark-outline" label="Privacy policy" />
        <LinkRow routeName="Terms" icon="document-text-outline" label="Terms of use" />
        <Row
          icon="information-circle-outline"
          label="Version"
          value={Constants.expoConfig.version}
        />
      </RowGroup>
    </Section>
  );
}
