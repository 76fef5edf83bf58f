import { DAILY_REQUEST_LIMIT } from '../../domain/ai/options.js';
import useIsTrackerHidden from '../../hooks/tracker/useIsTrackerHidden';
import { Card, FeatureRow, Typography } from '../ui';

const AI_FEATURES = [
  {
    icon: 'chatbubbles',
    tone: 'accent',
    name: 'AI arguments',
    description: 'Both sides of any motion: each claim, why it is true and why it matters.',
  },
  {
    icon: 'sparkles',
    tone: 'gold',
    name: 'AutoMotion',
    description: 'New motions for your topics, format and level, checked against the library.',
  },
];
const TRACKER_FEATURE = {
  icon: 'stats-chart',
  tone: 'teal',
  name: 'Tracker',
  description:
    "Debaters' and judges' records from public tabs. It holds no school pupils or redacted speakers.",
};

export default function IncludedFeatures() {
  const features = useIsTrackerHidden() ? AI_FEATURES : [...AI_FEATURES, TRACKER_FEATURE];
  return (
    <Card variant="hero">
      {features.map((feature) => (
        <FeatureRow key={feature.name} {...feature} />
      ))}
      <Typography variant="caption" color="faint">
        Includes {DAILY_REQUEST_LIMIT} AI requests a day. The library, timer and lists stay free.
      </Typography>
    </Card>
  );
}
