import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { formatNumber } from '../../domain/display.js';
import useHasLargeText from '../../hooks/layout/useHasLargeText';
import { Typography } from '../ui';

function OutcomeRow({ name, counts, outcomes, hasNameColumn }) {
  const { colors } = useTheme();
  const spokenCounts = outcomes.map(({ spokenLabel }, index) => `${spokenLabel} ${counts[index]}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${spokenCounts.join(', ')}`}
      style={styles.row}
    >
      {!hasNameColumn && <Typography variant="chip">{name}</Typography>}
      <View style={styles.cells}>
        {hasNameColumn && (
          <Typography variant="chip" style={styles.name}>
            {name}
          </Typography>
        )}
        {outcomes.map(({ label }, index) => (
          <Typography key={label} variant="chip" align="right" style={styles.cell}>
            {formatNumber(counts[index])}
          </Typography>
        ))}
      </View>
      <View style={styles.bar}>
        {outcomes.map(
          ({ label, color }, index) =>
            counts[index] > 0 && (
              <View key={label} style={{ flex: counts[index], backgroundColor: colors[color] }} />
            ),
        )}
      </View>
    </View>
  );
}

/** For each of `rows`, { name, counts }, its count of each outcome over one stacked bar. */
export default function OutcomeTable({ outcomes, rows }) {
  const hasNameColumn = !useHasLargeText();
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.cells}>
        {hasNameColumn && <View style={styles.name} />}
        {outcomes.map(({ label, color }) => (
          <Typography key={label} variant="badge" color={color} align="right" style={styles.cell}>
            {label}
          </Typography>
        ))}
      </View>
      {rows.map((row) => (
        <OutcomeRow key={row.name} outcomes={outcomes} hasNameColumn={hasNameColumn} {...row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 10 },
  row: { gap: 5 },
  cells: { flexDirection: 'row', alignItems: 'flex-end' },
  name: { width: '52%' },
  cell: { flex: 1 },
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: 4, overflow: 'hidden' },
});
