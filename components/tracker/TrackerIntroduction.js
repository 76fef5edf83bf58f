import { Card, Row, RowGroup, Typography } from '../ui';

export default function TrackerIntroduction() {
  return (
    <>
      <Card variant="hero">
        <Typography role="heading" aria-level={2} variant="title">
          Look up a debater or judge
        </Typography>
        <Typography color="secondary">
          Start with your own name. Accents, word order and a typo don&apos;t matter.
        </Typography>
      </Card>
      <RowGroup>
        <Row
          icon="trending-up"
          label="Follow a career"
          description="Speaks, ranks and every round, from public tabs"
        />
        <Row
          icon="locate-outline"
          iconColor="teal"
          label="Find what to practise"
          description="Results by position and by topic"
        />
        <Row
          icon="git-compare-outline"
          iconColor="gold"
          label="Compare two debaters"
          description="Side by side, with the rounds in which they met"
        />
      </RowGroup>
    </>
  );
}
