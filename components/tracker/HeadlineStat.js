import { View } from 'react-native';
import { Card, StatStrip, Typography } from '../ui';

/** A hero card: one large `value` over a strip of further `stats`. */
export default function HeadlineStat({ label, value, caption, stats }) {
  return (
    <Card variant="hero">
      <View accessible testID="headline-stat">
        <Typography variant="overline" color="teal" align="center">
          {label}
        </Typography>
        <Typography variant="hero" align="center">
          {value}
        </Typography>
        <Typography variant="caption" color="secondary" align="center">
          {caption}
        </Typography>
      </View>
      <StatStrip stats={stats} />
    </Card>
  );
}
