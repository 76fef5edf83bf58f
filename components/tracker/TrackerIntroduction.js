import { Card, FeatureRow, Typography } from '../ui';

export default function TrackerIntroduction() {
  return (
    <Card variant="hero">
      <Typography role="heading" aria-level={2} variant="title">
        Look up a debater or judge
      </Typography>
      <Typography color="secondary">
        Start with your own name. Accents, word order and a typo don&apos;t matter.
      </Typography>
      <FeatureRow
        icon="trending-up"
        tone="accent"
        name="Follow a career"
        description="Speaks, ranks and every round, from public tabs"
      />
      <FeatureRow
        icon="locate-outline"
        tone="teal"
        name="Find what to practise"
        description="Results by position and by topic"
      />
      <FeatureRow
        icon="git-compare-outline"
        tone="gold"
        name="Compare two debaters"
        description="Side by side, with the rounds in which they met"
      />
    </Card>
  );
}
