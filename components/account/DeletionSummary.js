import { Section } from '../layout';
import { Banner, Row, RowGroup } from '../ui';

export default function DeletionSummary() {
  return (
    <>
      <Section title="Deleted straight away">
        <RowGroup>
          <Row
            icon="person-outline"
            label="Your Crossbench account"
            description="Every device is signed out"
          />
          <Row
            icon="bookmark-outline"
            label="Your lists and generated motions"
            description="Links you have shared stop working"
          />
          <Row
            icon="cloud-upload-outline"
            label="Your submissions"
            description="Tabs already added stay in the library"
          />
        </RowGroup>
      </Section>
      <Banner
        tone="gold"
        icon="card-outline"
        message="This doesn't cancel a subscription. The App Store or Google Play goes on billing you until you cancel it there."
      />
    </>
  );
}
