import { StyleSheet, View } from 'react-native';
import useIsTablet from '../../hooks/layout/useIsTablet';
import { CARD_GAP } from '../../styles/metrics';

/** Puts `start` and `end` side by side on a tablet, and one above the other on a phone. */
export default function Columns({ start, end }) {
  const isTablet = useIsTablet();
  const columnStyle = [styles.stack, isTablet && styles.column];
  return (
    <View style={isTablet ? styles.row : styles.stack}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 24 },
  stack: { gap: CARD_GAP },
  column: { flex: 1 },
});
