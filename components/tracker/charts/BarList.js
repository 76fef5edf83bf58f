import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ProgressBar, ReflowRow, Typography } from '../../ui';

const COLLAPSED_BAR_COUNT = 5;

function Bar({ label, valueText, sampleText, fraction, color }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${valueText}, ${sampleText}`}
      style={styles.bar}
    >
      <ReflowRow
        trailing={<Typography variant="button">{valueText}</Typography>}
        style={styles.labels}
      >
        <Typography variant="chip">{label}</Typography>
        <Typography variant="caption" color="faint">
          {sampleText}
        </Typography>
      </ReflowRow>
      {fraction !== null && (
        <View aria-hidden>
          <ProgressBar fraction={fraction} color={color} />
        </View>
      )}
    </View>
  );
}

/** A card of horizontal `bars`, each { id, label, valueText, sampleText, fraction (0 to 1, or null) }. */
export default function BarList({ caption, bars, color = 'teal' }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = bars.length > COLLAPSED_BAR_COUNT + 1;
  const visibleBars = isCollapsible && !isExpanded ? bars.slice(0, COLLAPSED_BAR_COUNT) : bars;
  return (
    <Card style={styles.card}>
      <Typography variant="caption" color="secondary">
        {caption}
      </Typography>
      {visibleBars.map(({ id, ...bar }) => (
        <Bar key={id} color={color} {...bar} />
      ))}
      {isCollapsible && (
        <Button
          isCompact
          variant="plain"
          aria-expanded={isExpanded}
          label={isExpanded ? 'Show fewer' : `Show all ${bars.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  bar: { gap: 6 },
  labels: { alignItems: 'flex-end' },
  toggle: { marginVertical: -8 },
});
