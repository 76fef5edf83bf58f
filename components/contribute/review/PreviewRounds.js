import { Section } from '../../layout';
import Infoslide from '../../motions/Infoslide';
import { Badge, Card, Typography } from '../../ui';

export default function PreviewRounds({ rounds }) {
  return rounds.map(({ sequence, name, motions }) => (
    <Section
      key={sequence}
      title={name}
      action={motions.some(({ results }) => results) && <Badge label="With results" tone="teal" />}
    >
      {motions.length === 0 && <Typography color="faint">No motion has been released.</Typography>}
      {motions.map(({ text, infoslide }) => (
        <Card key={text}>
          <Typography variant="cardTitle">{text}</Typography>
          <Infoslide isInitiallyExpanded text={infoslide} />
        </Card>
      ))}
    </Section>
  ));
}
