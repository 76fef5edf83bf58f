import { StyleSheet, View } from 'react-native';
import { ARGUMENT_PART_LABELS } from '../../../domain/ai/argumentText.js';
import { Card, Typography } from '../../ui';

export default function ArgumentCard({ argument, number, color }) {
  return (
    <Card testID="argument">
      <View style={styles.claim}>
        <Typography aria-hidden variant="cardTitle" color={color}>
          {number}
        </Typography>
        <Typography
          selectable
          role="heading"
          aria-level={3}
          variant="cardTitle"
          style={styles.title}
        >
          {argument.title}
        </Typography>
      </View>
      {Object.entries(ARGUMENT_PART_LABELS).map(([part, label]) => (
        <View key={part} style={styles.part}>
          <Typography variant="overline" color={color}>
            {label}
          </Typography>
          <Typography selectable color="secondary">
            {argument[part]}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  claim: { flexDirection: 'row', gap: 10 },
  title: { flex: 1, minWidth: 0 },
  part: { gap: 2 },
});
