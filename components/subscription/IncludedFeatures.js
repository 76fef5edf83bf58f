import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { DAILY_REQUEST_LIMIT } from '../../domain/ai/options.js';
import useIsTrackerHidden from '../../hooks/tracker/useIsTrackerHidden';
import { RADII } from '../../styles/metrics';
import { TONES } from '../../styles/tones';
import { Card, Icon, Typography } from '../ui';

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

function Feature({ icon, tone, name, description }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.feature}>
      <View style={[styles.icon, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={20} color={foreground} />
      </View>
      <View style={styles.text}>
        <Typography variant="label">{name}</Typography>
        <Typography variant="caption" color="secondary">
          {description}
        </Typography>
      </View>
    </View>
  );
}

export default function IncludedFeatures() {
  const features = useIsTrackerHidden() ? AI_FEATURES : [...AI_FEATURES, TRACKER_FEATURE];
  return (
    <Card variant="hero" style={styles.card}>
      {features.map((feature) => (
        <Feature key={feature.name} {...feature} />
      ))}
      <Typography variant="caption" color="faint">
        Includes {DAILY_REQUEST_LIMIT} AI requests a day. The library, timer and lists stay free.
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 18, paddingHorizontal: 16 },
  feature: { flexDirection: 'row', gap: 12 },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.banner,
  },
  text: { flex: 1 },
});
