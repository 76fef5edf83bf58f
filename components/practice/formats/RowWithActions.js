import { StyleSheet, View } from 'react-native';

/** Puts icon buttons beside a pressable `row`, since a screen reader cannot reach nested ones. */
export default function RowWithActions({ row, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>{row}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  row: { flex: 1 },
});
